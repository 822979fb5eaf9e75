import type { StayMessagePreview } from "@innlatch/contracts";
import type { MessageChannel } from "@innlatch/domain";
import type { ReactElement } from "react";
import { CHANNEL_LABELS, formatChannelProblem } from "@/lib/features/messages/message-text";
import { InlineNotice, SectionHeader, SegmentedControl } from "@/lib/ui";

type ChannelChoice = MessageChannel | "both" | "none";

const CHANNELS_BY_CHOICE: Record<ChannelChoice, MessageChannel[]> = {
  sms: ["sms"],
  email: ["email"],
  both: ["sms", "email"],
  none: [],
};

const OPTIONS = [
  { value: "sms", label: CHANNEL_LABELS.sms },
  { value: "email", label: CHANNEL_LABELS.email },
  { value: "both", label: "Both" },
  { value: "none", label: "None" },
] as const;

interface ChannelPickerProps {
  previews: readonly StayMessagePreview[];
  value: readonly MessageChannel[];
  onChange: (channels: MessageChannel[]) => void;
}

export function ChannelPicker({ previews, value, onChange }: ChannelPickerProps): ReactElement {
  const choice = value.length > 1 ? "both" : (value[0] ?? "none");
  // A disabled SMS template is also why e-mail is preselected, so its warning stays for that choice.
  const explainedPreviews = previews.filter(
    ({ channel, availability }) =>
      value.includes(channel) || (choice === "email" && availability === "template_disabled"),
  );

  return (
    <>
      <SectionHeader title="Send by" variant="overline" />
      <SegmentedControl
        label="Send by"
        role="radio"
        options={OPTIONS}
        value={choice}
        onChange={(nextChoice) => onChange(CHANNELS_BY_CHOICE[nextChoice])}
      />
      {explainedPreviews.map((preview) => {
        const problem = formatChannelProblem(preview);
        return problem !== undefined && <InlineNotice key={preview.channel} tone="warning" message={problem} />;
      })}
      {choice === "none" && (
        <InlineNotice
          icon="eye-outline"
          message="Nothing is sent. You see the code once and give it to the guest yourself."
        />
      )}
    </>
  );
}
