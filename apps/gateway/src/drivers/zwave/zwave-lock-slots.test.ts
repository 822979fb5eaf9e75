import { inspect } from "node:util";
import { startZwaveNetwork } from "@innlatch/dev/simulators/zwave-network";
import { UserCodeCCReport, UserCodeCCSet } from "@zwave-js/cc";
import { beforeAll, describe, expect, it } from "vitest";
import { startZwaveHarness } from "../testing/zwave-harness";

const LOCK_NAMES = ["userCodeLock", "userCodeV2Lock", "userCredentialLock"];
const CODE = "048213";
const MASTER_CODE = "975310";

let network;

beforeAll(async () => {
  network = await startZwaveNetwork(LOCK_NAMES);
  return () => network.stop();
});

/** Returns the lock with slots 1 and 2 empty, and the driver's slot methods bound to it. */
async function prepareTestLock(name = "userCodeLock") {
  const harness = await startZwaveHarness(network);
  const lock = network.getNode(name);
  const lockId = `zwave-7e571000-${lock.nodeId}-lock`;
  await harness.waitForReport(lockId, { slotCount: expect.any(Number) });
  await lock.driverNode.accessControl.deleteUser(1);
  await lock.driverNode.accessControl.deleteUser(2);
  const { lockSlots } = harness.driver;
  return {
    lock,
    isSlotOccupied: (slotIndex) => lockSlots.isSlotOccupied(lockId, slotIndex),
    readCodeSuffix: (slotIndex) => lockSlots.readCodeSuffix(lockId, slotIndex),
    writeSlot: (slotIndex, code) => lockSlots.writeSlot(lockId, slotIndex, code),
    clearSlot: (slotIndex) => lockSlots.clearSlot(lockId, slotIndex),
  };
}

function rewriteCodeReports(lock, userIdStatus, changes) {
  lock.injectFault({
    transformResponse(_controller, _node, _command, response) {
      if (response.cc instanceof UserCodeCCReport && response.cc.userIdStatus === userIdStatus) {
        Object.assign(response.cc, changes);
      }
      return response;
    },
  });
}

describe.each(LOCK_NAMES)("%s", (name) => {
  it("stores a code with its leading zero", async () => {
    const { lock, writeSlot } = await prepareTestLock(name);

    await writeSlot(2, CODE);

    expect(await lock.readCodes()).toEqual({ 2: CODE });
  });

  it.each([CODE, "360194"])("replaces the slot's code with %s", async (newCode) => {
    const { lock, writeSlot } = await prepareTestLock(name);
    await writeSlot(2, CODE);

    await writeSlot(2, newCode);

    expect(await lock.readCodes()).toEqual({ 2: newCode });
  });

  it("clears one slot and keeps the master code", async () => {
    const { lock, writeSlot, clearSlot } = await prepareTestLock(name);
    await lock.programCode(1, MASTER_CODE);
    await writeSlot(2, CODE);

    await clearSlot(2);

    expect(await lock.readCodes()).toEqual({ 1: MASTER_CODE });
  });

  it.each([
    [CODE, "13"],
    ["999999", ""],
  ])("reads the suffix of %s as '%s'", async (code, expectedSuffix) => {
    const { lock, readCodeSuffix } = await prepareTestLock(name);
    await lock.programCode(1, code);

    expect(await readCodeSuffix(1)).toBe(expectedSuffix);
  });

  it("reads the suffix of an empty slot as null", async () => {
    const { readCodeSuffix } = await prepareTestLock(name);

    expect(await readCodeSuffix(2)).toBeNull();
  });

  it("reads a master code's slot as occupied", async () => {
    const { lock, isSlotOccupied } = await prepareTestLock(name);
    await lock.programCode(1, MASTER_CODE);

    expect(await isSlotOccupied(1)).toBe(true);
  });

  it("reads an empty slot as free", async () => {
    const { isSlotOccupied } = await prepareTestLock(name);

    expect(await isSlotOccupied(2)).toBe(false);
  });
});

describe("a lock that does not answer", () => {
  it.each(["userCodeLock", "userCredentialLock"])("does not read a slot of %s as free", async (name) => {
    const { lock, isSlotOccupied } = await prepareTestLock(name);
    lock.ignoreCommands();

    await expect(isSlotOccupied(1)).rejects.toMatchObject({ code: "timeout" });
  });

  it("does not confirm a removal", async () => {
    const { lock, writeSlot, clearSlot } = await prepareTestLock();
    await writeSlot(2, CODE);
    lock.ignoreCommands();

    await expect(clearSlot(2)).rejects.toMatchObject({ code: "timeout" });
  });
});

describe("refusals", () => {
  it.each([0, -1, 1.5, 31])("refuses to clear slotIndex %s without transmitting", async (slotIndex) => {
    const { lock, clearSlot } = await prepareTestLock();
    lock.reset();

    await expect(clearSlot(slotIndex)).rejects.toMatchObject({ code: "refused" });

    expect(lock.receivedCommands.filter((command) => command instanceof UserCodeCCSet)).toEqual([]);
  });

  it("rejects a discarded write with refused and without the code", async () => {
    const { lock, writeSlot } = await prepareTestLock();
    lock.ignoreCommands((command) => command instanceof UserCodeCCSet);

    const error = await writeSlot(2, CODE).catch((caughtError) => caughtError);

    expect(error).toMatchObject({ code: "refused" });
    expect(inspect(error)).not.toContain(CODE);
  });

  it("rejects a discarded removal with refused", async () => {
    const { lock, writeSlot, clearSlot } = await prepareTestLock();
    await writeSlot(2, CODE);
    lock.ignoreCommands((command) => command instanceof UserCodeCCSet);

    await expect(clearSlot(2)).rejects.toMatchObject({ code: "refused" });
  });

  it("removes a code that a four-digit lock truncated", async () => {
    const { lock, writeSlot } = await prepareTestLock();
    lock.injectFault({
      handleCC(_controller, _node, command) {
        if (command instanceof UserCodeCCSet) {
          command.userCode = command.userCode.slice(0, 4);
        }
      },
    });

    await expect(writeSlot(2, CODE)).rejects.toMatchObject({ code: "refused" });

    expect(await lock.readCodes()).toEqual({});
  });

  it("leaves no orphan user after a duplicate code on a User Credential lock", async () => {
    const { lock, writeSlot } = await prepareTestLock("userCredentialLock");
    await lock.programCode(1, CODE);

    await expect(writeSlot(2, CODE)).rejects.toMatchObject({ code: "refused" });

    expect(await lock.driverNode.accessControl.getUsers()).toMatchObject([{ userId: 1 }]);
  });
});

describe("read-back variants", () => {
  it.each(["userCodeLock", "userCodeV2Lock"])("confirms a write that %s reads back masked", async (name) => {
    const { lock, writeSlot, isSlotOccupied } = await prepareTestLock(name);
    rewriteCodeReports(lock, 1, { userCode: "**********" });

    await writeSlot(2, CODE);

    expect(await isSlotOccupied(2)).toBe(true);
  });

  it.each([{ userCode: "0000000000" }, { userIdStatus: 254 }])(
    "confirms a removal that reads back as %j",
    async (changes) => {
      const { lock, writeSlot, clearSlot, isSlotOccupied } = await prepareTestLock();
      await writeSlot(2, CODE);
      rewriteCodeReports(lock, 0, changes);

      await clearSlot(2);

      expect(await isSlotOccupied(2)).toBe(false);
    },
  );

  it("reads a credential slot that another user holds as occupied", async () => {
    const { lock, isSlotOccupied } = await prepareTestLock("userCredentialLock");
    await lock.driverNode.accessControl.addUser(1, {}, { type: 1, slot: 2, data: MASTER_CODE });

    expect(await isSlotOccupied(2)).toBe(true);
  });
});
