import type { CommandError } from "@innlatch/contracts";
import type { Transaction } from "../../database/database";
import { runPropertyStep } from "../../jobs/periodic-task";
import type { ServerContext } from "../../server-context";
import { finishOperations, recordOperation } from "../operations/record-operation";
import { findCommandRow, listExpiredCommandsByProperty } from "./command-repository";

interface CommandResult {
  operationId: string;
  error: CommandError | null;
  occurredAt: Date;
}

export async function applyCommandResult(
  transaction: Transaction,
  propertyId: string,
  { operationId, error, occurredAt }: CommandResult,
): Promise<void> {
  const command = await findCommandRow(transaction, propertyId, operationId);
  if (command === undefined || command.result === "done") {
    return;
  }
  const finishedCount = await finishOperations(transaction, propertyId, [operationId], error);

  // The device acted after the command was marked failed. That record is immutable, so the outcome is appended.
  if (finishedCount === 0 && error === null) {
    const { action, params, deviceId, spaceId, stayId } = command;
    await recordOperation(
      transaction,
      { type: command.actorType, id: command.actorId, propertyId },
      { action, params: { ...params, cause: "late_result", operationId }, deviceId, spaceId, stayId, at: occurredAt },
    );
  }
}

export async function failExpiredCommands(context: ServerContext): Promise<void> {
  const { database } = context;
  for (const { propertyId, ids } of await listExpiredCommandsByProperty(database)) {
    await runPropertyStep(context, propertyId, () =>
      database.transaction().execute((transaction) => finishOperations(transaction, propertyId, ids, "timeout")),
    );
  }
}
