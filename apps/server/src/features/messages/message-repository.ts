import type { MessageError } from "@innlatch/contracts";
import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type SqlBool } from "kysely";
import type { Database, Transaction } from "../../database/database";
import type { DB, MessageLogs } from "../../database/generated-schema";
import type { InstantCursor } from "../../http/pagination";
import type { TemplateRow } from "../templates/template-repository";

export type MessageRow = Selectable<MessageLogs> &
  Pick<TemplateRow, "event" | "subject" | "body"> & { declineReason: string | null };

function selectMessages(database: Database): SelectQueryBuilder<DB, "messageLogs" | "templates", MessageRow> {
  return database
    .selectFrom("messageLogs")
    .innerJoin("templates", "templates.id", "messageLogs.templateId")
    .selectAll("messageLogs")
    .select([
      "templates.event",
      "templates.subject",
      "templates.body",
      sql<string | null>`(SELECT reason FROM early_requests WHERE id = early_request_id)`.as("declineReason"),
    ]);
}

export function findQueuedMessageRow(database: Database, messageId: string): Promise<MessageRow | undefined> {
  return selectMessages(database)
    .where("messageLogs.id", "=", messageId)
    .where("status", "=", "queued")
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
