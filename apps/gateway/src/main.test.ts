import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import { expect, it, onTestFinished } from "vitest";
import { pairGateway } from "./gateway";
import { createTemporaryDirectory, waitUntil } from "./testing/test-environment";
import { PAIRING_TOKEN, TestServer } from "./testing/test-server";

function runProgram(args, env) {
  const nodeArguments = ["--import", "tsx", path.join(import.meta.dirname, "main.ts"), ...args];
  const execution = promisify(execFile)(process.execPath, nodeArguments, { env });
  onTestFinished(() => execution.child.kill("SIGKILL"));
  return execution;
}

it("pairs and prints the property's name", async () => {
  const server = await TestServer.start();
  const environment = { DATA_DIRECTORY: await createTemporaryDirectory() };

  const { stdout } = await runProgram(["pair", "--server", server.url, "--token", PAIRING_TOKEN], environment);

  expect(stdout).toContain("Paired with Harbour House");
});

it("exits with code 0 on SIGTERM while a driver is unreachable", async () => {
  const server = await TestServer.start();
  const dataDirectory = await createTemporaryDirectory();
  await pairGateway({ serverUrl: server.url, token: PAIRING_TOKEN, dataDirectory });
  const rejectingUrl = `${server.url.replace("http", "ws")}/zwave`;
  const execution = runProgram(["start"], { DATA_DIRECTORY: dataDirectory, ZWAVE_JS_URL: rejectingUrl });
  await waitUntil(() => server.listMessages("handshake").length > 0);

  execution.child.kill("SIGTERM");

  expect((await execution).stdout).toContain("Gateway stopped");
});

it("exits with code 1 and no stack trace on invalid configuration", async () => {
  await expect(runProgram(["start"], {})).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/Invalid environment variables:.*set one or both\n$/s),
  });
});
