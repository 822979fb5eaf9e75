import {
  actorTypeSchema,
  formatOperationActor,
  formatOperationError,
  formatOperationReason,
  formatOperationTitleWithoutDevice,
  operationActionSchema,
  type DescribedOperation,
} from "@innlatch/contracts";
import { sql } from "kysely";

function createLabel(key: Pick<DescribedOperation, "action" | "actorType" | "result">): object {
  // Without names, the sentence is generic: "Opened with a keycode". The names have their own columns.
  const operation: DescribedOperation = {
    ...key,
    params: {},
    error: null,
    actorName: "%s",
    deviceName: null,
    spaceName: null,
    spaceKind: null,
    guestName: null,
    keycodeLast2: null,
    memberName: null,
  };
  return {
    action: key.action,
    actor_type: key.actorType,
    is_done: key.result === "done",
    title: formatOperationTitleWithoutDevice(operation),
    actor_format: formatOperationActor(operation),
    reason: formatOperationReason(operation),
    error: formatOperationError(operation),
  };
}

const LABELS = operationActionSchema.options.flatMap((action) =>
  actorTypeSchema.options.flatMap((actorType) => [
    createLabel({ action, actorType, result: "done" }),
    createLabel({ action, actorType, result: "failed" }),
  ]),
);

/** The app's wording as a table. `reason` and `error` are set only for an action that always has the same one. */
export const LABEL_TABLE = sql`json_to_recordset(${JSON.stringify(LABELS)}) AS labels (
  action text, actor_type actor_type, is_done boolean, title text, actor_format text, reason text, error text
)`;
