import type { CommandBody, Operation, OperationParams } from "@innlatch/contracts";
import { COMMAND_TIMEOUT_MS, isActionSupported } from "@innlatch/domain";
import type { Database, Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishIds } from "../../events/property-events";
import { ConflictError, ValidationError } from "../../http/errors";
import { addMilliseconds } from "../../time/date-arithmetic";
import type { Actor, Member } from "../auth/actor";
import { isGatewayConnected } from "../gateways/gateway-status";
import { getOperation } from "../operations/operation-service";
import { recordOperation } from "../operations/record-operation";
import { findCommandByIdempotencyKey, getCommandTarget, type CommandTarget } from "./command-repository";

interface NewCommand {
  deviceId: string;
  body: CommandBody;
  /** A guest's own stay. The default is the stay that occupies the device's room. */
  stayId?: string;
  idempotencyKeyHash: string | null;
}

function parseCommandParams(
  { type, occupantId }: CommandTarget,
  { action, params = {} }: CommandBody,
): OperationParams {
  if (!isActionSupported(type, action)) {
    throw new ValidationError(`action ${action} is not supported by device type ${type}`, {
      action: "This device can't do that.",
    });
  }
  if (action === "set_temperature") {
    if (params.temperatureC === undefined) {
      throw new ValidationError("action set_temperature requires params.temperatureC", {
        "params.temperatureC": "Choose a temperature.",
      });
    }
    return { temperatureC: params.temperatureC };
  }
  if (action === "unlock" && occupantId !== null && params.reason === undefined) {
    throw new ValidationError(`params.reason is required because stay ${occupantId} is in_house in the room`, {
      "params.reason": "This room is occupied. Choose a reason for unlocking it.",
    });
  }
  return action === "unlock" ? { reason: params.reason } : {};
}

/** Records a command that the caller has authorized, and sends it at commit. Returns the operation id. */
export async function startCommand(transaction: Transaction, actor: Actor, command: NewCommand): Promise<string> {
  const { deviceId, body, stayId, idempotencyKeyHash } = command;
  const target = await getCommandTarget(transaction, actor.propertyId, deviceId);
  const now = new Date();
  const operationId = await recordOperation(transaction, actor, {
    action: body.action,
    params: parseCommandParams(target, body),
    deviceId,
    spaceId: target.spaceId,
    stayId: stayId ?? target.occupantId,
    idempotencyKeyHash,
    at: now,
    expiresAt: addMilliseconds(now, COMMAND_TIMEOUT_MS),
    isPending: true,
    error: isGatewayConnected(target) ? null : "gateway_offline",
  });
  await publishIds(transaction, actor.propertyId, "commands_created", [operationId]);
  return operationId;
}

interface MemberCommand {
  deviceId: string;
  body: CommandBody;
  idempotencyKeyHash: string | null;
}

async function findRepeatedCommandId(
  transaction: Transaction,
  member: Member,
  { deviceId, body, idempotencyKeyHash }: MemberCommand,
): Promise<string | undefined> {
  if (idempotencyKeyHash === null) {
    return undefined;
  }
  const original = await findCommandByIdempotencyKey(transaction, member.propertyId, idempotencyKeyHash);
  if (original === undefined) {
    return undefined;
  }
  const hasSameTemperature =
    body.action !== "set_temperature" || original.params.temperatureC === body.params?.temperatureC;
  if (original.deviceId !== deviceId || original.action !== body.action || !hasSameTemperature) {
    throw new ConflictError("idempotency_key_reused", `Idempotency-Key belongs to a different command, ${original.id}`);
  }
  return original.id;
}

/** Grants restrict guests only, so a member may operate any device. */
export function sendMemberCommand(database: Database, member: Member, command: MemberCommand): Promise<Operation> {
  return runPropertyTransaction(database, member.propertyId, async (transaction) => {
    const operationId =
      (await findRepeatedCommandId(transaction, member, command)) ?? (await startCommand(transaction, member, command));
    // Read before the commit, so that a failed read cannot turn a started command into an error response.
    return getOperation(transaction, member.property, operationId);
  });
}
