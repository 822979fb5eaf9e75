import type { IssuedKeycode, IssueKeycodeBody } from "@innlatch/contracts";
import type { MessageChannel } from "@innlatch/domain";
import type { Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import { ConflictError } from "../../http/errors";
import type { ServerContext, ServerSecrets } from "../../server-context";
import type { Member } from "../auth/actor";
import { findGatewayByProperty } from "../gateways/gateway-repository";
import { syncRoomKeycodes } from "../lock-sync/lock-sync-service";
import { sendKeycodeMessages } from "../messages/message-delivery";
import { logKeycodeMessages } from "../messages/message-service";
import { recordOperation } from "../operations/record-operation";
import { getStayRow, type StayRow } from "../stays/stay-repository";
import { assertStayStatus } from "../stays/stay-validation";
import { encryptCode, generateCode, hashCode } from "./keycode-digits";
import { findKeycodeByIdempotencyKey, getKeycodeRow, insertKeycodeIfUnique } from "./keycode-repository";
import { requestKeycodeRevocation } from "./keycode-revocation";
import { getKeycode } from "./keycode-service";
import {
  assertBelowKeycodeLimit,
  parseValidityWindow,
  validateChannels,
  validateKeycodeSpaces,
  type ValidityWindow,
} from "./keycode-validation";

interface NewKeycode extends ValidityWindow {
  stay: StayRow;
  spaceIds: string[];
  channels: MessageChannel[];
  idempotencyKeyHash: string | null;
}

async function insertKeycodeWithNewCode(
  transaction: Transaction,
  secrets: ServerSecrets,
  member: Member,
  { stay, ...columns }: NewKeycode,
): Promise<{ keycodeId: string; code: string }> {
  const gateway = await findGatewayByProperty(transaction, member.propertyId);
  if (gateway === undefined) {
    throw new ConflictError("gateway_not_paired", `Property ${member.propertyId} has no paired gateway`);
  }
  for (;;) {
    const code = generateCode();
    const insertedRow = await insertKeycodeIfUnique(transaction, {
      ...columns,
      propertyId: member.propertyId,
      stayId: stay.id,
      issuedBy: member.id,
      codeHash: hashCode(code, member.propertyId, secrets.keycode),
      last2: code.slice(-2),
      encryptedCode: await encryptCode(code, gateway.publicKey),
    });
    if (insertedRow !== undefined) {
      return { keycodeId: insertedRow.id, code };
    }
  }
}

async function createKeycode(
  transaction: Transaction,
  secrets: ServerSecrets,
  member: Member,
  { cause, ...newKeycode }: NewKeycode & { cause: "issue" | "resend" },
): Promise<IssuedKeycode> {
  const { stay, channels, validFrom, validTo } = newKeycode;
  validateChannels(stay, channels);
  const { keycodeId, code } = await insertKeycodeWithNewCode(transaction, secrets, member, newKeycode);
  await recordOperation(transaction, member, {
    action: "keycode_issue",
    params: { cause, startsAt: validFrom.toISOString(), endsAt: validTo.toISOString() },
    keycodeId,
    stayId: stay.id,
    spaceId: stay.roomId,
  });
  await syncRoomKeycodes(transaction, member, [stay.roomId], cause);
  await logKeycodeMessages(transaction, stay, { keycodeId, channels });
  await publishEntityChange(transaction, member.propertyId, ["keycodes"]);
  return { ...(await getKeycode(transaction, member.property, keycodeId)), code };
}

/** The keycode of an earlier request with the same Idempotency-Key. It has no `code`, because none is stored. */
async function findRepeatedKeycode(
  transaction: Transaction,
  member: Member,
  { stayId, idempotencyKeyHash }: { stayId: string; idempotencyKeyHash: string | null },
): Promise<IssuedKeycode | undefined> {
  if (idempotencyKeyHash === null) {
    return undefined;
  }
  const original = await findKeycodeByIdempotencyKey(transaction, member.propertyId, idempotencyKeyHash);
  if (original === undefined) {
    return undefined;
  }
  if (original.stayId !== stayId) {
    throw new ConflictError(
      "idempotency_key_reused",
      `Idempotency-Key belongs to a keycode of stay ${original.stayId}`,
    );
  }
  return getKeycode(transaction, member.property, original.id);
}

export async function issueKeycode(
  context: ServerContext,
  member: Member,
  request: IssueKeycodeBody & { idempotencyKeyHash: string | null },
): Promise<IssuedKeycode> {
  const { stayId, spaceIds, channels, idempotencyKeyHash } = request;
  const keycode = await runPropertyTransaction(context.database, member.propertyId, async (transaction) => {
    const stay = await getStayRow(transaction, member.propertyId, stayId);
    const repeatedKeycode = await findRepeatedKeycode(transaction, member, request);
    if (repeatedKeycode !== undefined) {
      return repeatedKeycode;
    }
    assertStayStatus(stay, ["booked", "in_house"]);
    await validateKeycodeSpaces(transaction, stay, spaceIds);
    const validityWindow = parseValidityWindow(member.property, stay, request);
    await assertBelowKeycodeLimit(transaction, stay);
    return createKeycode(transaction, context.settings.secrets, member, {
      ...validityWindow,
      stay,
      spaceIds,
      channels,
      idempotencyKeyHash,
      cause: "issue",
    });
  });
  sendKeycodeMessages(context, keycode);
  return keycode;
}

/** Replaces the keycode with a new code for the same spaces and window, because the old digits are not stored. */
export async function resendKeycode(
  context: ServerContext,
  member: Member,
  request: { keycodeId: string; channels: MessageChannel[]; idempotencyKeyHash: string | null },
): Promise<IssuedKeycode> {
  const { keycodeId, channels, idempotencyKeyHash } = request;
  const keycode = await runPropertyTransaction(context.database, member.propertyId, async (transaction) => {
    const { stayId, spaceIds, validFrom, validTo, isActive } = await getKeycodeRow(
      transaction,
      member.propertyId,
      keycodeId,
    );
    const repeatedKeycode = await findRepeatedKeycode(transaction, member, { stayId, idempotencyKeyHash });
    if (repeatedKeycode !== undefined) {
      return repeatedKeycode;
    }
    if (!isActive) {
      throw new ConflictError("invalid_status", `Keycode ${keycodeId} is revoked or expired; expected active`);
    }
    const stay = await getStayRow(transaction, member.propertyId, stayId);
    await requestKeycodeRevocation(transaction, member, { stay, keycodeIds: [keycodeId], cause: "resend" });
    return createKeycode(transaction, context.settings.secrets, member, {
      stay,
      spaceIds,
      validFrom,
      validTo,
      channels,
      idempotencyKeyHash,
      cause: "resend",
    });
  });
  sendKeycodeMessages(context, keycode);
  return keycode;
}
