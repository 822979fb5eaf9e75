import { spawn } from "node:child_process";
import { randomBytes, randomInt } from "node:crypto";
import { once } from "node:events";
import { readFileSync, writeFileSync } from "node:fs";
import { Agent } from "node:https";
import path from "node:path";
import { createTemporaryDirectory } from "@innlatch/gateway/testing/test-environment";
import getPort, { portNumbers } from "get-port";
import { generate } from "selfsigned";
import { expect, it, onTestFinished, vi } from "vitest";
import { dropDatabase } from "../database/local-database";
import { createUnmigratedDatabase } from "../database/temporary-database";
import { createApiClient } from "../testing";

const IP_ADDRESS_NAME_TYPE = 7;
const STARTUP_TIMEOUT_MS = 80_000;
const ENTRY_PATH = path.join(import.meta.dirname, "../../apps/server/src/main.ts");
const SECRET_NAMES = ["ACCESS_TOKEN_SECRET", "KEYCODE_SECRET", "GUEST_LINK_SECRET", "HISTORY_SECRET"];

// Each test starts a server process, which is slow on a busy machine.
vi.setConfig({ testTimeout: 90_000 });

/** Runs the entry point of `npm start` with only the variables in `env`. */
function spawnServer(env) {
  const child = spawn(process.execPath, ["--import", "tsx", ENTRY_PATH], { env });
  const server = { child, output: "", exitCode: once(child, "close").then(([exitCode]) => exitCode) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (data) => (server.output += data));
  }
  onTestFinished(async () => {
    child.kill("SIGKILL");
    await server.exitCode;
  });
  return server;
}

/** Valid variables for a server behind a proxy, on a database without tables. */
async function createEnvironment() {
  const databaseUrl = await createUnmigratedDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  return {
    ...Object.fromEntries(SECRET_NAMES.map((name) => [name, randomBytes(32).toString("hex")])),
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: "https://innlatch.example",
    TRUSTED_PROXIES: "127.0.0.1",
  };
}

/** The range is below the ephemeral ports, which another test could take while the process starts. */
function findFreePort() {
  return getPort({ host: "127.0.0.1", port: portNumbers(randomInt(20_000, 30_000), 32_000) });
}

async function startServer(env) {
  const port = await findFreePort();
  const server = spawnServer({ ...env, PORT: String(port) });
  await expect.poll(() => server.output, { timeout: STARTUP_TIMEOUT_MS }).toContain("Server listening");
  return { ...server, port };
}

async function createCertificateFiles() {
  const directory = await createTemporaryDirectory();
  const files = { TLS_CERT_FILE: path.join(directory, "cert.pem"), TLS_KEY_FILE: path.join(directory, "key.pem") };
  const certificate = await generate([{ name: "commonName", value: "127.0.0.1" }], {
    algorithm: "sha256",
    extensions: [{ name: "subjectAltName", altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: "127.0.0.1" }] }],
  });
  writeFileSync(files.TLS_CERT_FILE, certificate.cert);
  writeFileSync(files.TLS_KEY_FILE, certificate.private);
  return files;
}

it("exits with 1 and names every missing variable", async () => {
  const server = spawnServer({});

  expect(await server.exitCode).toBe(1);
  expect(server.output.match(/\w+(?= must be set)/g)).toEqual(["DATABASE_URL", "PUBLIC_URL", ...SECRET_NAMES]);
});

it("refuses an https PUBLIC_URL without TLS files or a trusted proxy", async () => {
  const server = spawnServer({
    ...(await createEnvironment()),
    TRUSTED_PROXIES: "",
    PORT: String(await findFreePort()),
  });

  expect(await server.exitCode).toBe(1);
  expect(server.output).toContain("TLS_CERT_FILE and TLS_KEY_FILE must be set, or TRUSTED_PROXIES");
});

it("serves requests from two processes that start together on a database without tables", async () => {
  const env = await createEnvironment();

  const servers = await Promise.all([startServer(env), startServer(env)]);

  const responses = await Promise.all(
    servers.map(({ port }) => createApiClient(`http://127.0.0.1:${port}`).get("/health")),
  );
  expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
});

it("terminates TLS with TLS_CERT_FILE and TLS_KEY_FILE", async () => {
  const files = await createCertificateFiles();
  const { port } = await startServer({ ...(await createEnvironment()), ...files, TRUSTED_PROXIES: "" });
  const httpsAgent = new Agent({ ca: readFileSync(files.TLS_CERT_FILE) });

  const response = await createApiClient(`https://127.0.0.1:${port}`).get("/health", { httpsAgent });

  expect(response.status).toBe(200);
});

it("exits with 0 on SIGTERM", async () => {
  const server = await startServer(await createEnvironment());
  // The signal handler is installed after the log line and before the first response.
  await createApiClient(`http://127.0.0.1:${server.port}`).get("/health");

  server.child.kill("SIGTERM");

  expect(await server.exitCode).toBe(0);
});
