import { MESSAGE_CHANNELS, TEMPLATE_EVENTS, type TemplateEvent } from "@innlatch/domain";
import type { Selectable } from "kysely";
import type { Database, Transaction } from "../../database/database";
import type { Templates } from "../../database/generated-schema";
import { DEFAULT_TEMPLATES } from "./default-templates";

export type TemplateRow = Selectable<Templates>;

export async function insertDefaultTemplates(transaction: Transaction, propertyId: string): Promise<void> {
  const templates = TEMPLATE_EVENTS.flatMap((event) =>
    MESSAGE_CHANNELS.map((channel) => ({ propertyId, event, channel, ...DEFAULT_TEMPLATES[event][channel] })),
  );
  await transaction.insertInto("templates").values(templates).execute();
}

/** The event's template for each channel, enabled or not. */
export function listEventTemplateRows(
  database: Database,
  propertyId: string,
  event: TemplateEvent,
): Promise<TemplateRow[]> {
  return database
    .selectFrom("templates")
    .selectAll()
    .where("propertyId", "=", propertyId)
    .where("event", "=", event)
    .orderBy("channel")
    .execute();
}
