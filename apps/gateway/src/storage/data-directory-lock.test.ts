import { expect, it } from "vitest";
import { createTemporaryDirectory } from "../testing/test-environment";
import { lockDataDirectory } from "./data-directory-lock";

it.runIf(process.platform === "linux")("rejects a second lock on the same directory", async () => {
  const directory = await createTemporaryDirectory();
  await lockDataDirectory(directory);

  await expect(lockDataDirectory(`${directory}/`)).rejects.toThrow("Another gateway process");
});
