import { fork, type Serializable } from "node:child_process";
import { on, once } from "node:events";

export interface ChildProgram {
  sendMessage(message: Serializable): void;
  /** Resolves with the oldest unread message, and rejects once the child has exited. */
  receiveMessage(): Promise<unknown>;
  /** Closes the IPC channel, on which the child shuts down. */
  stop(): Promise<void>;
  /** Sends SIGKILL. */
  kill(): Promise<void>;
}

/** Runs a TypeScript entry point in its own process. Its first argument is `options` as JSON. */
export function startChildProgram(entryUrl: URL, options: object, nodeFlags: string[] = []): ChildProgram {
  const child = fork(entryUrl, [JSON.stringify(options)], { execArgv: ["--import", "tsx", ...nodeFlags] });
  const exitController = new AbortController();
  const exit = once(child, "exit").then(() => {
    exitController.abort(`${entryUrl.pathname} exited with ${String(child.exitCode ?? child.signalCode)}`);
  });
  const messages: AsyncIterator<unknown[], undefined> = on(child, "message", { signal: exitController.signal });

  return {
    sendMessage: (message) => child.send(message),
    async receiveMessage() {
      const { value } = await messages.next();
      return value?.[0];
    },
    async stop() {
      if (child.connected) {
        child.disconnect();
      }
      await exit;
    },
    async kill() {
      child.kill("SIGKILL");
      await exit;
    },
  };
}
