import type { MessageLog, MessagePreviewQuery, StayMessagePreview } from "@innlatch/contracts";
import { defineAllItemsQuery, type QueryDefinition } from "@/lib/api";

/** Newest first. */
export function defineMessagesQuery(stayId: string): QueryDefinition<MessageLog[]> {
  return defineAllItemsQuery({
    path: `/stays/${stayId}/messages`,
    dependsOn: ["messages", "keycodes", "stays", "early_requests"],
  });
}

export function defineMessagePreviewsQuery(
  stayId: string,
  params: MessagePreviewQuery,
): QueryDefinition<StayMessagePreview[]> {
  return defineAllItemsQuery({
    path: `/stays/${stayId}/message-previews`,
    params,
    dependsOn: ["templates", "stays", "property"],
    isPersisted: false,
  });
}
