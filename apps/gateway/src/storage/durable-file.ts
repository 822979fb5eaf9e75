import { mkdir, open } from "node:fs/promises";

export const PRIVATE_FILE_MODE = 0o600;
const PRIVATE_DIRECTORY_MODE = 0o700;

export async function createPrivateDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
}

/** Makes earlier renames and deletions in `directory` survive a power failure. */
export async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot fsync a directory handle.
  if (process.platform === "win32") {
    return;
  }
  const handle = await open(directory, "r");
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
