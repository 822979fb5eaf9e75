import { z } from "zod";
import { DriverError } from "../device-driver";
import type { ZwaveContext } from "./zwave-context";
import type { SlotCapabilities } from "./zwave-node";
import { COMMAND_CLASS } from "./zwave-values";

const USER_ID_STATUS = { available: 0, enabled: 1, notAvailable: 254 };
const MASKED_CODE_PATTERN = /^\*+$/;
/** One repeated digit may be a mask too. */
const REVEALED_CODE_PATTERN = /^(?!(\d)\1*$)\d+$/;

const userCodeReportSchema = z.object({ userIdStatus: z.int(), userCode: z.string().catch("") });
const credentialSchema = z.object({ data: z.string().catch("") });

/** On a User Credential lock, `slotIndex` is both the user id and the credential slot. */
export interface SlotAddress extends SlotCapabilities {
  nodeId: number;
  slotIndex: number;
  priority: number;
}

/**
 * The access_control getters return the same empty result for an empty slot and for a lock that did not answer.
 * The command class API tells them apart, which keeps a lost reply from exposing a master code to an overwrite.
 */
async function queryLock<Report>(
  { radio }: ZwaveContext,
  { nodeId, slotIndex, priority }: SlotAddress,
  query: { commandClass: number; methodName: string; args: number[] },
  reportSchema: z.ZodType<Report>,
): Promise<Report> {
  const request = { command: "endpoint.invoke_cc_api", nodeId, ...query };
  const { response } = await radio.sendRequest(request, z.object({ response: reportSchema.optional() }), { priority });
  if (response === undefined) {
    throw new DriverError("timeout", `Node ${nodeId} did not report slot ${slotIndex}`);
  }
  return response;
}

function readUserCode(context: ZwaveContext, slot: SlotAddress): Promise<z.infer<typeof userCodeReportSchema>> {
  const query = { commandClass: COMMAND_CLASS.userCode, methodName: "get", args: [slot.slotIndex] };
  return queryLock(context, slot, query, userCodeReportSchema);
}

/** The server omits the content of User Credential reports, so it is read from the cache that each report updates. */
async function hasCredentialUser(context: ZwaveContext, slot: SlotAddress): Promise<boolean> {
  const { nodeId, slotIndex } = slot;
  const commandClass = COMMAND_CLASS.userCredential;

  await queryLock(context, slot, { commandClass, methodName: "getUser", args: [slotIndex] }, z.object({}));
  const { user } = await context.client.sendRequest(
    { command: "endpoint.access_control.get_user_cached", nodeId, userId: slotIndex },
    z.object({ user: z.object({}).optional() }),
  );
  return user !== undefined;
}

async function readCredentialCode(context: ZwaveContext, slot: SlotAddress): Promise<string | null> {
  const { nodeId, slotIndex, credentialType } = slot;
  const commandClass = COMMAND_CLASS.userCredential;

  // User id 0 matches any owner: another user's code may be in this credential slot.
  const args = [0, credentialType, slotIndex];
  await queryLock(context, slot, { commandClass, methodName: "getCredential", args }, z.object({}));
  const { credential } = await context.client.sendRequest(
    { command: "endpoint.access_control.get_credential_cached", nodeId, credentialType, credentialSlot: slotIndex },
    z.object({ credential: credentialSchema.optional() }),
  );
  return credential?.data ?? null;
}

/** The code as the lock reports it, or null when the slot has none. */
async function readSlotCode(context: ZwaveContext, slot: SlotAddress): Promise<string | null> {
  if (slot.usesUserCredential) {
    return readCredentialCode(context, slot);
  }
  // Only the status counts: some locks mask their codes, and some report a cleared slot's code as zeros.
  const { userIdStatus, userCode } = await readUserCode(context, slot);
  return userIdStatus === USER_ID_STATUS.available || userIdStatus === USER_ID_STATUS.notAvailable ? null : userCode;
}

export async function isSlotOccupied(context: ZwaveContext, slot: SlotAddress): Promise<boolean> {
  const hasUser = slot.usesUserCredential && (await hasCredentialUser(context, slot));
  return hasUser || (await readSlotCode(context, slot)) !== null;
}

export async function readCodeSuffix(context: ZwaveContext, slot: SlotAddress): Promise<string | null> {
  const code = await readSlotCode(context, slot);
  if (code === null) {
    return null;
  }
  return REVEALED_CODE_PATTERN.test(code) ? code.slice(-2) : "";
}

/** A masked code counts as a match, so the slot must have been empty before `code` was written. */
export async function isUserCodeStored(context: ZwaveContext, slot: SlotAddress, code: string): Promise<boolean> {
  const { userIdStatus, userCode } = await readUserCode(context, slot);
  return userIdStatus === USER_ID_STATUS.enabled && (userCode === code || MASKED_CODE_PATTERN.test(userCode));
}
