import type { OperationError } from "@innlatch/contracts";
import type { Insertable } from "kysely";
import type { Transaction } from "../../database/database";
import type { Operations } from "../../database/generated-schema";
import { publishIds } from "../../events/property-events";
import type { Actor } from "../auth/actor";
import { insertOperations, markOperationsFinished } from "./operation-repository";

/** The result is `failed` with an `error`, `pending` with `isPending`, and otherwise `done`. */
export type NewOperation = Omit<
  Insertable<Operations>,
  "id" | "propertyId" | "kind" | "actorType" | "actorId" | "result" | "finishedAt"
> & { isPending?: boolean };

function toOperationRow(actor: Actor, { isPending = false, ...operation }: NewOperation): Insertable<Operations> {
  const resultWithoutError = isPending ? "pending" : "done";
  return {
    ...operation,
    propertyId: actor.propertyId,
    actorType: actor.type,
    actorId: actor.id,
    result: operation.error ? "failed" : resultWithoutError,
  };
}

/** Appends to the history in the transaction of the cause. Returns the ids in the order of `operations`. */
export async function recordOperations(
  transaction: Transaction,
  actor: Actor,
  operations: readonly NewOperation[],
): Promise<string[]> {
  const rows = operations.map((operation) => toOperationRow(actor, operation));
  const operationIds = await insertOperations(transaction, rows);
  await publishIds(transaction, actor.propertyId, "operations_changed", operationIds);
  return operationIds;
}

export async function recordOperation(
  transaction: Transaction,
  actor: Actor,
  operation: NewOperation,
): Promise<string> {
  const [operationId] = await recordOperations(transaction, actor, [operation]);
  if (operationId === undefined) {
    throw new Error(`The insert of the ${operation.action} operation returned no id`);
  }
  return operationId;
}

/** Finishes those of `operationIds` that are still pending, as done when `error` is null. Returns their count. */
export async function finishOperations(
  transaction: Transaction,
  propertyId: string,
  operationIds: readonly string[],
  error: OperationError | null,
): Promise<number> {
  if (operationIds.length === 0) {
    return 0;
  }
  const finishedIds = await markOperationsFinished(transaction, propertyId, operationIds, error);
  await publishIds(transaction, propertyId, "operations_changed", finishedIds);
  return finishedIds.length;
}
