import { z } from "zod";
import { DriverError, type LockSlotDriver } from "../device-driver";
import { RADIO_PRIORITY } from "./radio-queue";
import type { ZwaveContext } from "./zwave-context";
import { isSlotOccupied, isUserCodeStored, readCodeSuffix, type SlotAddress } from "./zwave-slot-reader";

/** The failure result 255 means either refused or unanswered, so each failure is followed by a query. */
const RESULT_OK = 0;

const deleteUserResultSchema = z.object({ result: z.int() });
const addUserResultSchema = z.object({ result: z.object({ user: z.int(), credential: z.int().optional() }) });

async function clearSlot(context: ZwaveContext, slot: SlotAddress): Promise<void> {
  const { nodeId, slotIndex, priority } = slot;
  const request = { command: "endpoint.access_control.delete_user", nodeId, userId: slotIndex };
  const { result } = await context.radio.sendRequest(request, deleteUserResultSchema, { priority });
  if (result !== RESULT_OK && (await isSlotOccupied(context, slot))) {
    throw new DriverError("refused", `Node ${nodeId} did not clear slot ${slotIndex} (result ${result})`);
  }
}

async function addUser({ radio }: ZwaveContext, slot: SlotAddress, code: string): Promise<number> {
  const { nodeId, slotIndex, credentialType, priority } = slot;
  const request = {
    command: "endpoint.access_control.add_user",
    nodeId,
    userId: slotIndex,
    options: { active: true },
    credential: { credentialType, credentialSlot: slotIndex, data: code },
  };
  const { result } = await radio.sendRequest(request, addUserResultSchema, { priority });
  return result.credential ?? result.user;
}

async function writeSlot(context: ZwaveContext, slot: SlotAddress, code: string): Promise<void> {
  // A User Credential lock refuses to add to an occupied slot, and a masked old code would confirm a refused write.
  if (await isSlotOccupied(context, slot)) {
    await clearSlot(context, slot);
  }

  const result = await addUser(context, slot, code);
  if (result === RESULT_OK) {
    return;
  }
  if (!slot.usesUserCredential && (await isUserCodeStored(context, slot, code))) {
    return;
  }

  // A failed write can leave a user without a credential, or a code truncated to the lock's code length.
  await clearSlot(context, slot);
  throw new DriverError(
    "refused",
    `Node ${slot.nodeId} refused the code for slot ${slot.slotIndex} (result ${result})`,
  );
}

export function createLockSlotDriver(context: ZwaveContext): LockSlotDriver {
  function getSlotAddress(gatewayDeviceId: string, slotIndex: number, priority: number): SlotAddress {
    const { node, kind } = context.store.getOnlineDevice(gatewayDeviceId);
    if (kind !== "lock") {
      throw new DriverError("refused", `Device ${gatewayDeviceId} is not a lock`);
    }
    if (!node.slotCapabilities) {
      throw new DriverError("device_offline", `The slot capabilities of ${gatewayDeviceId} are not known yet`);
    }
    // User id 0 addresses every slot, so deleting it would erase the hotel's master codes.
    const { slotCount } = node.slotCapabilities;
    if (!Number.isInteger(slotIndex) || slotIndex < 1 || slotIndex > slotCount) {
      throw new DriverError("refused", `slotIndex (${slotIndex}) must be from 1 to slotCount (${slotCount})`);
    }
    return { ...node.slotCapabilities, nodeId: node.nodeId, slotIndex, priority };
  }

  return {
    async isSlotOccupied(gatewayDeviceId, slotIndex) {
      return isSlotOccupied(context, getSlotAddress(gatewayDeviceId, slotIndex, RADIO_PRIORITY.slotWrite));
    },
    async readCodeSuffix(gatewayDeviceId, slotIndex) {
      return readCodeSuffix(context, getSlotAddress(gatewayDeviceId, slotIndex, RADIO_PRIORITY.slotWrite));
    },
    async writeSlot(gatewayDeviceId, slotIndex, code) {
      await writeSlot(context, getSlotAddress(gatewayDeviceId, slotIndex, RADIO_PRIORITY.slotWrite), code);
    },
    async clearSlot(gatewayDeviceId, slotIndex) {
      await clearSlot(context, getSlotAddress(gatewayDeviceId, slotIndex, RADIO_PRIORITY.slotClear));
    },
  };
}
