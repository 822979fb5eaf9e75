import type { Page, Template, UpdateTemplateBody } from "@innlatch/contracts";
import { MESSAGE_CHANNELS, type MessageChannel, type TemplateEvent } from "@innlatch/domain";
import { getResponseData } from "./api-client";
import type { ClientOwner } from "./queries";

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

/** Disables the event's template on every channel. */
export async function disableTemplates(owner: ClientOwner, event: TemplateEvent): Promise<void> {
  await Promise.all(MESSAGE_CHANNELS.map((channel) => updateTestTemplate(owner, event, channel, { enabled: false })));
}
