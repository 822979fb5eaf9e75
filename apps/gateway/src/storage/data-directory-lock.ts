import { createHash } from "node:crypto";
import { once } from "node:events";
import { realpath } from "node:fs/promises";
import { createServer } from "node:net";
import { SetupError } from "../setup-error";
import { createPrivateDirectory } from "./durable-file";

/**
 * Keeps a second process from overwriting this one's slot records, until this process exits.
 * The lock is an abstract socket, which only Linux has. Unlike a lock file, it cannot outlive a crash or power failure.
 */
export async function lockDataDirectory(dataDirectory: string): Promise<void> {
  if (process.platform !== "linux") {
    return;
  }
  await createPrivateDirectory(dataDirectory);
  const realPath = await realpath(dataDirectory);
  const pathHash = createHash("sha256").update(realPath).digest("hex");
  const server = createServer((socket) => socket.destroy()).unref();
  try {
    await once(server.listen(`\0innlatch-gateway-${pathHash}`), "listening");
  } catch (error) {
    const isLocked = error instanceof Error && "code" in error && error.code === "EADDRINUSE";
    throw isLocked ? new SetupError(`Another gateway process is using data directory ${dataDirectory}`) : error;
  }
}
