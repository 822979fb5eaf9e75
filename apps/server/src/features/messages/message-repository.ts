import type { MessageError } from "@innlatch/contracts";
import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type SqlBool } from "kysely";
import type { Database, Transaction } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import type { DB, MessageLogs } from "../../database/generated-schema";
import { NotFoundError } from "../../http/errors";
import type { InstantCursor } from "../../http/pagination";
import { IS_ACTIVE_KEYCODE } from "../keycodes/keycode-repository";
import type { TemplateRow } from "../templates/template-repository";

export type MessageRow = Selectable<MessageLogs> &
  Pick<TemplateRow, "event" | "subject" | "body"> & { declineReason: string | null; isResendable: boolean };

const HAS_LATER_MESSAGE = sql<SqlBool>`EXISTS (
  SELECT FROM message_logs AS later
  WHERE later.stay_id = stays.id AND later.template_id = templates.id AND later.at > message_logs.at
)`;

/**
 * A failed message that still applies: a keycode until it ends, a reminder until the check-out time passes or moves to
 * another day, and an early check-in message until the arrival or the next request. Needs `stays` and `templates`.
 */
export const IS_RESENDABLE_MESSAGE = sql<boolean>`(
  message_logs.status = 'failed' AND stays.status IN ('booked', 'in_house') AND CASE
    WHEN templates.event = 'keycode_issued' THEN
      EXISTS (SELECT FROM keycodes WHERE keycodes.id = message_logs.keycode_id AND ${IS_ACTIVE_KEYCODE})
    WHEN ${HAS_LATER_MESSAGE} THEN false
    WHEN templates.event = 'checkout_reminder' THEN
      stays.check_out_at BETWEEN statement_timestamp() AND message_logs.at + interval '12 hours'
    ELSE stays.status = 'booked' AND NOT EXISTS (
      SELECT FROM early_requests WHERE early_requests.stay_id = stays.id AND requested_at > message_logs.at
    )
  END
)`;

function selectMessages(database: Database): SelectQueryBuilder<DB, "messageLogs" | "templates" | "stays", MessageRow> {
  return database
    .selectFrom("messageLogs")
    .innerJoin("templates", "templates.id", "messageLogs.templateId")
    .innerJoin("stays", "stays.id", "messageLogs.stayId")
    .selectAll("messageLogs")
    .select([
      "templates.event",
      "templates.subject",
      "templates.body",
      sql<string | null>`(SELECT reason FROM early_requests WHERE id = early_request_id)`.as("declineReason"),
      IS_RESENDABLE_MESSAGE.as("isResendable"),
    ]);
}

export function getMessageRow(database: Database, propertyId: string, messageId: string): Promise<MessageRow> {
  return selectMessages(database)
    .where("messageLogs.propertyId", "=", propertyId)
    .where("messageLogs.id", "=", messageId)
    .executeTakeFirstOrThrow(() => new NotFoundError("Message", messageId));
}

export function findQueuedMessageRow(database: Database, messageId: string): Promise<MessageRow | undefined> {
  return selectMessages(database)
    .where("messageLogs.id", "=", messageId)
    .where("messageLogs.status", "=", "queued")
    .executeTakeFirst();
}

export function listKeycodeMessageRows(
  database: Database,
  keycode: { id: string; stayId: string },
): Promise<MessageRow[]> {
  return selectMessages(database).where("stayId", "=", keycode.stayId).where("keycodeId", "=", keycode.id).execute();
}

/** Newest first. */
export function listStayMessageRows(
  database: Database,
  stayId: string,
  { cursor, rowCount }: { cursor: InstantCursor | null; rowCount: number },
): Promise<MessageRow[]> {
  let query = selectMessages(database).where("stayId", "=", stayId);
  if (cursor !== null) {
    query = query.where(sql<SqlBool>`(at, message_logs.id) < (${cursor.instant}, ${cursor.id})`);
  }
  return query.orderBy("at", "desc").orderBy("messageLogs.id", "desc").limit(rowCount).execute();
}

/** Failed messages count too, because one that timed out may still have been delivered. */
export async function hasMessagedRecipient(
  transaction: Transaction,
  stayId: string,
  recipients: readonly string[],
): Promise<boolean> {
  const message = await transaction
    .selectFrom("messageLogs")
    .select("id")
    .where("stayId", "=", stayId)
    .where(isAnyOf("recipient", recipients))
    .limit(1)
    .executeTakeFirst();
  return message !== undefined;
}

export function insertMessages(
  transaction: Transaction,
  messages: Insertable<MessageLogs>[],
): Promise<{ id: string }[]> {
  return transaction.insertInto("messageLogs").values(messages).returning("id").execute();
}

/** Marks the message sent when `error` is null. */
export async function updateMessageResult(
  database: Database,
  messageId: string,
  error: MessageError | null,
): Promise<void> {
  await database
    .updateTable("messageLogs")
    .set({ status: error === null ? "sent" : "failed", error })
    .where("id", "=", messageId)
    .execute();
}

export function markExpiredMessagesFailed(database: Database): Promise<{ propertyId: string }[]> {
  return database
    .updateTable("messageLogs")
    .set({ status: "failed", error: "interrupted" })
    .where("status", "=", sql.lit("queued"))
    .where("expiresAt", "<=", new Date())
    .returning("propertyId")
    .execute();
}
