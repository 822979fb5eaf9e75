import { createServer, type Socket } from "node:net";
import { Aedes } from "aedes";
import { waitForListeningPort } from "../backend/listening-port";

const HOST = "127.0.0.1";

export interface LocalMqttBroker {
  /** Includes the credentials. */
  url: string;
  port: number;
  stop(): Promise<void>;
}

interface MqttBrokerOptions {
  port?: number;
  password?: string;
}

/** Starts a password-protected broker on loopback. Its retained messages do not survive `stop`. */
export async function startMqttBroker(options: MqttBrokerOptions = {}): Promise<LocalMqttBroker> {
  const { password = "broker-password" } = options;
  const broker = await Aedes.createBroker({
    authenticate: (_client, _username, receivedPassword, done) => done(null, receivedPassword?.toString() === password),
  });
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket.on("close", () => sockets.delete(socket)));
    broker.handle(socket);
  });
  const port = await waitForListeningPort(server.listen(options.port ?? 0, HOST));

  return {
    url: `mqtt://innlatch:${encodeURIComponent(password)}@${HOST}:${port}`,
    port,
    async stop() {
      const serverClosed = new Promise((resolve) => server.close(resolve));
      sockets.forEach((socket) => socket.destroy());
      await new Promise<void>((resolve) => broker.close(resolve));
      await serverClosed;
    },
  };
}
