import type { Stay, StayMessagePreview } from "@innlatch/contracts";
import type { MessageChannel } from "@innlatch/domain";
import { formatRecipient } from "@/lib/features/messages/message-text";

/** The first channel that can deliver, or SMS, whose warning then says why nothing is sent. */
export function getDefaultChannels(previews: readonly StayMessagePreview[]): MessageChannel[] {
  return [previews.find(({ availability }) => availability === "available")?.channel ?? "sms"];
}

/** `channels` without those for which the guest has no phone number or address, which the server would refuse. */
export function listAddressedChannels(stay: Stay, channels: readonly MessageChannel[]): MessageChannel[] {
  return channels.filter((channel) => formatRecipient(stay, channel) !== null);
}

/** `channels` without those that `previews` reports as unavailable. */
export function listSendableChannels(
  previews: readonly StayMessagePreview[],
  channels: readonly MessageChannel[],
): MessageChannel[] {
  return channels.filter((channel) =>
    previews.every((preview) => preview.channel !== channel || preview.availability === "available"),
  );
}
