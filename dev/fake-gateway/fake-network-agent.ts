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

  override createConnection(
    { host, port }: ClientRequestArgs,
    callback?: (error: Error | null, socket: Socket) => void,
  ): Socket | null {
    if (!this.isNetworkConnected) {
      callback?.(new Error("The simulated network is disconnected"), new Socket());
      return null;
    }
    const socket = connect({ host: host ?? undefined, port: Number(port) });
    this.openSockets.add(socket);
    socket.once("close", () => this.openSockets.delete(socket));
    return socket;
  }
}
