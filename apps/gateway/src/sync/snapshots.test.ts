import { readFile, rm, stat } from "node:fs/promises";
import path from "node:path";
import { DAY_MS } from "@innlatch/domain";
import { expect, it, vi } from "vitest";
import { listFilePaths, waitUntil } from "../testing/test-environment";
import { startTestGateway } from "../testing/test-gateway";
import { CODE, createTestKeycode, LOCK_ID, OTHER_CODE, reviseKeycode, revokeKeycode } from "../testing/test-keycodes";

async function readAllFiles(directory) {
  const filePaths = await listFilePaths(directory);
  return (await Promise.all(filePaths.map((filePath) => readFile(filePath, "utf8")))).join("\n");
}

it("has the digits on disk when it acknowledges them", async () => {
  const { server, gateway } = await startTestGateway();
  const keycode = await createTestKeycode(server);

  const ack = await gateway.sendSnapshot([keycode]);

  expect(ack).toMatchObject({ storedKeycodeIds: [keycode.id], missingKeycodeIds: [] });
  expect(await readAllFiles(gateway.dataDirectory)).toContain(`"${CODE}"`);
});

it("closes the connection instead of acknowledging a snapshot that it cannot store", async () => {
  const { server, gateway } = await startTestGateway();
  await rm(path.join(gateway.dataDirectory, "keycodes"), { recursive: true });

  server.send({ type: "keycode_snapshot", revision: 1, isComplete: true, keycodes: [await createTestKeycode(server)] });

  await waitUntil(() => !gateway.isConnected);
  expect(server.listMessages("keycode_ack")).toEqual([]);
});

it.each([null, "invalid.jwe"])("lists an unknown keycode with encryptedCode %j as missing", async (encryptedCode) => {
  const { server, gateway } = await startTestGateway();
  const keycode = { ...(await createTestKeycode(server)), encryptedCode };

  const ack = await gateway.sendSnapshot([keycode]);

  expect(ack).toMatchObject({ storedKeycodeIds: [], missingKeycodeIds: [keycode.id] });
});

it("writes every file with mode 0600", async () => {
  const { server, gateway } = await startTestGateway();

  await gateway.installKeycodes(await createTestKeycode(server));

  const fileStats = await Promise.all((await listFilePaths(gateway.dataDirectory)).map((filePath) => stat(filePath)));
  expect(fileStats.map(({ mode }) => mode & 0o777)).toEqual([0o600, 0o600, 0o600]);
});

it("erases the digits of a revoked keycode, also while its lock is offline", async () => {
  const { server, gateway, driver } = await startTestGateway();
  const keycode = await createTestKeycode(server);
  await gateway.installKeycodes(keycode);
  driver.updateDevice(LOCK_ID, { online: false });

  await gateway.sendSnapshot([revokeKeycode(keycode)], { isComplete: false });

  expect(await readAllFiles(gateway.dataDirectory)).not.toContain(`"${CODE}"`);
});

it("clears a keycode that is absent from a complete snapshot", async () => {
  const { server, gateway } = await startTestGateway();
  await gateway.installKeycodes(await createTestKeycode(server));

  await gateway.sendSnapshot([]);

  await gateway.drainEvents();
  expect(gateway.getSlots()).toEqual({});
});

it("keeps a keycode that is absent from an incremental snapshot", async () => {
  const { server, gateway } = await startTestGateway();
  await gateway.installKeycodes(await createTestKeycode(server));
  const keycode = await createTestKeycode(server, { code: OTHER_CODE });

  await gateway.sendSnapshot([keycode], { isComplete: false });

  await gateway.waitForSyncStatus(keycode, "confirmed");
  expect(gateway.getSlots()).toEqual({ 1: CODE, 2: OTHER_CODE });
});

it("does not rewrite an unchanged keycode's file", async () => {
  const { server, gateway } = await startTestGateway();
  const keycode = await createTestKeycode(server);
  await gateway.sendSnapshot([keycode]);
  const filePath = path.join(gateway.dataDirectory, "keycodes", `${keycode.id}.json`);
  const { ino } = await stat(filePath);

  await gateway.sendSnapshot([
    { ...keycode, encryptedCode: null },
    await createTestKeycode(server, { code: OTHER_CODE }),
  ]);

  expect((await stat(filePath)).ino).toBe(ino);
});

it("reuses the stored digits when a keycode moves to another lock after a restart", async () => {
  const { server, gateway, driver } = await startTestGateway();
  driver.addDevice({ gatewayDeviceId: "lock-102", type: "lock" });
  const keycode = await createTestKeycode(server);
  await gateway.installKeycodes(keycode);
  await gateway.restart();

  await gateway.sendSnapshot([reviseKeycode(keycode, { gatewayDeviceId: "lock-102" })]);

  await gateway.drainEvents();
  expect([gateway.getSlots(), gateway.getSlots("lock-102")]).toEqual([{}, { 1: CODE }]);
});

it("confirms new dates with the new version and without a write", async () => {
  const { server, gateway, driver } = await startTestGateway();
  const keycode = await createTestKeycode(server);
  await gateway.installKeycodes(keycode);
  const writeSlot = vi.spyOn(driver.lockSlots, "writeSlot");
  const extendedKeycode = { ...reviseKeycode(keycode), validTo: server.getInstant(3 * DAY_MS) };

  await gateway.sendSnapshot([extendedKeycode], { isComplete: false });

  await gateway.drainEvents();
  expect(gateway.listSyncEvents(keycode).at(-1)).toMatchObject({ version: 2, status: "confirmed", slotIndex: 1 });
  expect(writeSlot).not.toHaveBeenCalled();
});

it("sends nothing to the lock or the server when it restarts in sync", async () => {
  const { server, gateway, driver } = await startTestGateway();
  const keycode = await createTestKeycode(server);
  await gateway.installKeycodes(keycode);
  await gateway.drainEvents();
  const slotSpies = Object.keys(driver.lockSlots).map((method) => vi.spyOn(driver.lockSlots, method));

  await gateway.restart();
  await gateway.sendSnapshot([reviseKeycode(keycode, { version: 1, slotIndex: 1 })]);

  await gateway.drainEvents();
  expect(gateway.listSyncEvents(keycode)).toHaveLength(1);
  expect(slotSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

it("puts no code in a log line or a message, even from a driver's exception", async () => {
  const { server, gateway, driver } = await startTestGateway();
  vi.spyOn(driver.lockSlots, "writeSlot").mockRejectedValueOnce(new Error(`Invalid userCode ${CODE}`));
  const keycode = await createTestKeycode(server);

  await gateway.sendSnapshot([keycode]);
  await gateway.installKeycodes(keycode);
  driver.enterKeypadCode(LOCK_ID, CODE);
  driver.enterKeypadCode(LOCK_ID, OTHER_CODE);

  await gateway.drainEvents();
  const output = gateway.logLines.join() + JSON.stringify(server.messages);
  expect(output).toContain("Invalid userCode [redacted]");
  expect(output).not.toMatch(new RegExp(`\\b(${CODE}|${OTHER_CODE})\\b`));
});
