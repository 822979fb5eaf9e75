import { cpSync } from "node:fs";
import { readdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { HOUR_MS } from "@innlatch/domain";
import { describe, expect, it, vi } from "vitest";
import { createTemporaryDirectory } from "../testing/test-environment";
import { startTestGateway } from "../testing/test-gateway";
import {
  CODE,
  createTestKeycode,
  LOCK_ID,
  MASTER_CODE,
  OTHER_CODE,
  reviseKeycode,
  revokeKeycode,
} from "../testing/test-keycodes";

const VALIDITY_MS = 5_000;

/** Returns the keycode as the server lists it after the confirmation: in slot 1 and without digits. */
async function startWithInstalledKeycode() {
  const fixture = await startTestGateway();
  const keycode = await createTestKeycode(fixture.server, { endsInMs: VALIDITY_MS });
  await fixture.gateway.installKeycodes(keycode);
  await fixture.gateway.drainEvents();
  fixture.server.messages = [];
  return { ...fixture, keycode: reviseKeycode(keycode, { version: 1, slotIndex: 1 }) };
}

describe("after a crash", () => {
  /** Copies the data directory as it is when the lock receives the next call of `method`. */
  async function captureDiskAt(gateway, method) {
    const directory = await createTemporaryDirectory();
    const callLock = gateway.driver.lockSlots[method];
    vi.spyOn(gateway.driver.lockSlots, method).mockImplementationOnce((...slotArguments) => {
      cpSync(gateway.dataDirectory, directory, { recursive: true });
      return callLock(...slotArguments);
    });
    return directory;
  }

  it("clears a revoked code whose write was interrupted", async () => {
    const { server, gateway } = await startTestGateway();
    const crashDirectory = await captureDiskAt(gateway, "writeSlot");
    const keycode = await createTestKeycode(server);
    await gateway.installKeycodes(keycode);
    gateway.dataDirectory = crashDirectory;
    await gateway.restart();

    await gateway.sendSnapshot([revokeKeycode(keycode)]);

    await gateway.waitForSyncStatus(keycode, "removed");
    expect(gateway.getSlots()).toEqual({});
  });

  it("rewrites a restored code whose removal was interrupted", async () => {
    const { gateway, keycode } = await startWithInstalledKeycode();
    const crashDirectory = await captureDiskAt(gateway, "clearSlot");
    await gateway.sendSnapshot([reviseKeycode(keycode, { shouldInstall: false })]);
    await gateway.waitForSyncStatus(keycode, "removed");
    gateway.dataDirectory = crashDirectory;
    await gateway.restart();

    await gateway.installKeycodes(reviseKeycode(keycode, { version: 3 }));

    expect(gateway.getSlots()).toEqual({ 1: CODE });
  });

  it("deletes a torn keycode file without logging its content", async () => {
    const { gateway, keycode } = await startWithInstalledKeycode();
    const directory = path.join(gateway.dataDirectory, "keycodes");
    await writeFile(path.join(directory, `${keycode.id}.json.1234`), `{"code":"${CODE}","val`);

    await gateway.restart();

    expect(await readdir(directory)).toEqual([`${keycode.id}.json`]);
    expect(gateway.logLines.join()).not.toContain(CODE);
  });
});

describe("after a lost disk", () => {
  async function startWithLostDisk() {
    const fixture = await startWithInstalledKeycode();
    await fixture.gateway.stop();
    await rm(fixture.gateway.dataDirectory, { recursive: true });
    await fixture.gateway.pair();
    await fixture.gateway.start();
    return fixture;
  }

  it("keeps an installed code until validTo and then clears it", async () => {
    const { gateway, keycode } = await startWithLostDisk();
    await gateway.installKeycodes(keycode);
    const slotsWhileValid = gateway.getSlots();

    await vi.advanceTimersByTimeAsync(VALIDITY_MS);

    await gateway.waitForSyncStatus(keycode, "removed");
    expect([slotsWhileValid, gateway.getSlots()]).toEqual([{ 1: CODE }, {}]);
  });

  it("clears a slot that awaits removal", async () => {
    const { gateway, keycode } = await startWithLostDisk();

    await gateway.sendSnapshot([revokeKeycode(keycode)]);

    await gateway.waitForSyncStatus(keycode, "removed");
    expect(gateway.getSlots()).toEqual({});
  });

  it.each([
    ["is due", { startsInMs: 0, slotIndex: null }],
    ["starts later", { startsInMs: 1_000, slotIndex: null }],
    ["has an empty slot", { startsInMs: 0, slotIndex: 2 }],
  ])(
    "fails with code_missing when a keycode that %s needs a write",
    async (_description, { startsInMs, slotIndex }) => {
      const { server, gateway, keycode } = await startWithLostDisk();

      await gateway.sendSnapshot([
        { ...reviseKeycode(keycode, { slotIndex }), validFrom: server.getInstant(startsInMs) },
      ]);

      expect(await gateway.waitForSyncStatus(keycode, "failed")).toMatchObject({
        error: "code_missing",
        slotIndex: null,
      });
    },
  );
});

describe("a snapshot's slotIndex", () => {
  it("is not adopted when another keycode owns the slot", async () => {
    const { server, gateway, keycode } = await startWithInstalledKeycode();
    const staleKeycode = reviseKeycode(await createTestKeycode(server, { code: OTHER_CODE }), { slotIndex: 1 });

    await gateway.sendSnapshot([keycode, revokeKeycode(staleKeycode)]);

    await gateway.waitForSyncStatus(staleKeycode, "removed");
    expect(gateway.getSlots()).toEqual({ 1: CODE });
  });

  it("is not adopted after the gateway has released the slot", async () => {
    const { gateway, driver, keycode } = await startWithInstalledKeycode();
    await gateway.sendSnapshot([revokeKeycode(keycode)]);
    await gateway.waitForSyncStatus(keycode, "removed");
    driver.setSlotCode(LOCK_ID, 1, MASTER_CODE);
    await gateway.restart();

    await gateway.sendSnapshot([revokeKeycode(keycode)]);

    await gateway.drainEvents();
    expect(gateway.getSlots()).toEqual({ 1: MASTER_CODE });
  });
});

describe("after the secret is revoked", () => {
  /** The gateway is off while its secret is revoked and its keycode ends. */
  async function startRevokedGateway() {
    const fixture = await startWithInstalledKeycode();
    await fixture.gateway.stop();
    fixture.server.rejectionStatus = 401;
    vi.advanceTimersByTime(HOUR_MS);
    const clearSlot = vi.spyOn(fixture.driver.lockSlots, "clearSlot");
    await fixture.gateway.start();
    return { ...fixture, clearSlot };
  }

  it("logs the instruction to pair again", async () => {
    const { gateway } = await startRevokedGateway();

    expect(gateway.logLines.join()).toContain("run the pair command");
  });

  it("stops a running schedule", async () => {
    const { server, gateway } = await startWithInstalledKeycode();
    await gateway.disconnect();
    server.rejectionStatus = 401;
    await gateway.attemptConnection();

    await vi.advanceTimersByTimeAsync(VALIDITY_MS);

    await gateway.stop();
    expect(gateway.getSlots()).toEqual({ 1: CODE });
  });

  it("clears no slot, also after a restart without the server", async () => {
    const { server, gateway, clearSlot } = await startRevokedGateway();
    server.rejectionStatus = 503;

    await gateway.restart();

    await gateway.stop();
    expect(clearSlot).not.toHaveBeenCalled();
  });

  it("resumes if the server accepts the secret again", async () => {
    const { server, gateway, keycode } = await startRevokedGateway();
    server.rejectionStatus = null;

    await gateway.attemptConnection(60_000);
    await gateway.sendSnapshot([keycode]);

    await gateway.waitForSyncStatus(keycode, "removed");
    expect(gateway.getSlots()).toEqual({});
  });
});

describe("after pairing again in the same data directory", () => {
  it("keeps the digits and the slot record", async () => {
    const { gateway, keycode } = await startWithInstalledKeycode();
    await gateway.pair();
    await gateway.restart();

    const ack = await gateway.sendSnapshot([reviseKeycode(keycode, { version: 1, slotIndex: null })]);

    expect(ack.missingKeycodeIds).toEqual([]);
    expect(await gateway.waitForSyncStatus(keycode, "confirmed")).toMatchObject({ slotIndex: 1 });
  });

  it("decrypts a code that was issued before", async () => {
    const { server, gateway } = await startTestGateway();
    const keycode = await createTestKeycode(server);
    await gateway.pair();
    await gateway.restart();

    expect((await gateway.sendSnapshot([keycode])).storedKeycodeIds).toEqual([keycode.id]);
  });
});
