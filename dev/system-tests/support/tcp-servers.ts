import { connect, createServer, type NetConnectOpts, type Socket } from "node:net";
import { onTestFinished } from "vitest";
import { waitForListeningPort } from "../../backend/listening-port";

interface ProxyConnection {
  client: Socket;
  upstream: Socket;
  /** Everything that the client has sent. */
  requestText: string;
}

/** Listens on a loopback port until the test finishes, and returns the port. */
async function startTcpServer(handleConnection: (socket: Socket) => void): Promise<number> {
  const sockets: Socket[] = [];
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.push(socket.on("error", () => socket.destroy()));
    handleConnection(socket);
  });
  onTestFinished(() => {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  });
  return waitForListeningPort(server.listen(0, "127.0.0.1"));
}

/** Accepts connections and never answers. */
export function startSilentServer(): Promise<number> {
  return startTcpServer((socket) => socket.resume());
}

/** Resets each connection. */
export function startResettingServer(): Promise<number> {
  return startTcpServer((socket) => socket.resetAndDestroy());
}

/** Forwards a loopback port to `target`. A change of `target` applies to new connections. */
export class TcpProxy {
  port = 0;
  private isAvailable = true;
  private readonly connections = new Set<ProxyConnection>();

  private constructor(public target: NetConnectOpts) {}

  static async start(target: NetConnectOpts): Promise<TcpProxy> {
    const proxy = new TcpProxy(target);
    proxy.port = await startTcpServer((client) => proxy.forwardConnection(client));
    return proxy;
  }

  /** While unavailable, the proxy closes every open and new connection. */
  setAvailable(isAvailable: boolean): void {
    this.isAvailable = isAvailable;
    if (!isAvailable) {
      this.connections.forEach(({ client }) => client.destroy());
    }
  }

  /** Stops forwarding on each connection whose client has sent `text`, without closing it. Returns their count. */
  freezeConnections(text: string): number {
    const connections = [...this.connections].filter(({ requestText }) => requestText.includes(text));
    for (const { client, upstream } of connections) {
      client.unpipe(upstream).resume();
      upstream.unpipe(client).resume();
    }
    return connections.length;
  }

  private forwardConnection(client: Socket): void {
    if (!this.isAvailable) {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(this.target).setNoDelay();
    const connection = { client, upstream, requestText: "" };
    const closeConnection = (): void => {
      this.connections.delete(connection);
      client.destroy();
      upstream.destroy();
    };
    this.connections.add(connection);
    client.on("data", (data: Buffer) => (connection.requestText += data.toString())).on("close", closeConnection);
    upstream.on("error", closeConnection);
    client.pipe(upstream).pipe(client);
  }
}
