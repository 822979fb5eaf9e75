import type { TemplateEvent } from "@innlatch/domain";
import type { TestProperty } from "./test-hotel";

/** Disables the event's template on every channel, without recording an operation. */
export async function disableTemplates({ backend, property }: TestProperty, event: TemplateEvent): Promise<void> {
  await backend.context.database
    .updateTable("templates")
    .set({ enabled: false })
    .where("propertyId", "=", property.id)
    .where("event", "=", event)
    .execute();
}
