import { Agent, type ClientRequestArgs } from "node:http";
import { connect, Socket } from "node:net";

/** An HTTP agent whose network can be disconnected: open sockets are destroyed and new connections fail. */
export class FakeNetworkAgent extends Agent {
  private readonly openSockets = new Set<Socket>();
  private isNetworkConnected = true;

  get isConnected(): boolean {
    return this.isNetworkConnected;
  }

  setConnected(isConnected: boolean): void {
    this.isNetworkConnected = isConnected;
    if (!isConnected) {
      this.openSockets.forEach((socket) => socket.destroy());
    }
  }

  override createConnection({ host, port }: ClientRequestArgs): Socket {
    if (!this.isNetworkConnected) {
      const unconnectedSocket = new Socket();
      // Deferred until the request has attached its error listener.
      setImmediate(() => unconnectedSocket.destroy(new Error("The simulated network is disconnected")));
      return unconnectedSocket;
    }
    const socket = connect({ host: host ?? undefined, port: Number(port) });
    this.openSockets.add(socket);
    socket.once("close", () => this.openSockets.delete(socket));
    return socket;
  }
}
