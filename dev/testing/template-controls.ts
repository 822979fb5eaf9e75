import type { Page, Template, UpdateTemplateBody } from "@innlatch/contracts";
import type { MessageChannel, TemplateEvent } from "@innlatch/domain";
import { getResponseData } from "./api-client";
import type { ClientOwner } from "./queries";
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

export async function fetchTemplate(
  { client }: ClientOwner,
  event: TemplateEvent,
  channel: MessageChannel,
): Promise<Template> {
  const { items } = await getResponseData(client.get<Page<Template>>("/templates"));
  const template = items.find((item) => item.event === event && item.channel === channel);
  if (template === undefined) {
    throw new Error(`GET /templates has no template for event ${event} and channel ${channel}`);
  }
  return template;
}

export async function updateTestTemplate(
  owner: ClientOwner,
  event: TemplateEvent,
  channel: MessageChannel,
  changes: UpdateTemplateBody,
): Promise<Template> {
  const { id } = await fetchTemplate(owner, event, channel);
  return getResponseData(owner.client.patch<Template>(`/templates/${id}`, changes));
}
