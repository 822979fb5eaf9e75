import { MESSAGE_CHANNELS, TEMPLATE_EVENTS, type TemplateEvent } from "@innlatch/domain";
import type { Selectable, SelectQueryBuilder, Updateable } from "kysely";
import type { Database, Transaction } from "../../database/database";
import type { DB, Templates } from "../../database/generated-schema";
import { NotFoundError } from "../../http/errors";
import { DEFAULT_TEMPLATES } from "./default-templates";

export type TemplateRow = Selectable<Templates>;

export async function insertDefaultTemplates(transaction: Transaction, propertyId: string): Promise<void> {
  const templates = TEMPLATE_EVENTS.flatMap((event) =>
    MESSAGE_CHANNELS.map((channel) => ({ propertyId, event, channel, ...DEFAULT_TEMPLATES[event][channel] })),
  );
  await transaction.insertInto("templates").values(templates).execute();
}

function selectTemplates(database: Database, propertyId: string): SelectQueryBuilder<DB, "templates", TemplateRow> {
  return database
    .selectFrom("templates")
    .selectAll()
    .where("propertyId", "=", propertyId)
    .orderBy("event")
    .orderBy("channel");
}

export function listTemplateRows(database: Database, propertyId: string): Promise<TemplateRow[]> {
  return selectTemplates(database, propertyId).execute();
}

export function getTemplateRow(database: Database, propertyId: string, templateId: string): Promise<TemplateRow> {
  return selectTemplates(database, propertyId)
    .where("id", "=", templateId)
    .executeTakeFirstOrThrow(() => new NotFoundError("Template", templateId));
}

/** The event's template for each channel, enabled or not. */
export function listEventTemplateRows(
  database: Database,
  propertyId: string,
  event: TemplateEvent,
): Promise<TemplateRow[]> {
  return selectTemplates(database, propertyId).where("event", "=", event).execute();
}

export async function updateTemplateRow(
  transaction: Transaction,
  templateId: string,
  changes: Updateable<Templates>,
): Promise<void> {
  await transaction.updateTable("templates").set(changes).where("id", "=", templateId).execute();
}
