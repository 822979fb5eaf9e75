import { zodResolver } from "@hookform/resolvers/zod";
import { declineEarlyRequestBodySchema } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { formatChannelNames } from "@/lib/features/messages/message-text";
import { formatTime } from "@/lib/time";
import { Chip, ChipRow, ConfirmSheet, FormTextField } from "@/lib/ui";
import { DisabledMessageNotice } from "./DisabledMessageNotice";
import type { RequestProps } from "./use-request-actions";

const COMMON_REASONS = ["Room still occupied", "Room being cleaned", "Fully booked", "Maintenance work"];

export function DeclineSheet({ request, actions }: RequestProps): ReactElement {
  const { stay, requestedTime, declineChannels } = request;
  // The form outlives the sheet, so a typed reason survives an accidental dismissal.
  const form = useForm({
    resolver: zodResolver(declineEarlyRequestBodySchema),
    defaultValues: { status: "declined" as const, reason: "" },
  });
  const reason = useWatch({ control: form.control, name: "reason" });
  const delivery =
    declineChannels.length > 0 ? `by ${formatChannelNames(declineChannels)}` : "only on their guest page";

  return (
    <ConfirmSheet
      isOpen={actions.openSheetName === "decline"}
      onClose={actions.closeSheet}
      title={`Decline ${formatTime(requestedTime)}?`}
      message={`${stay.guestName} keeps their ${formatTime(stay.checkInAt)} check-in and gets your reason ${delivery}.`}
      isDestructive
      error={actions.decisionError}
      confirm={{
        label: "Decline request",
        isLoading: actions.decidingRequestId === request.id,
        onPress: form.handleSubmit((body) => actions.sendDecision(request, body)),
      }}
    >
      <DisabledMessageNotice decision="decline" channels={declineChannels} />
      <ChipRow label="Common reasons">
        {COMMON_REASONS.map((commonReason) => (
          <Chip
            key={commonReason}
            role="radio"
            label={commonReason}
            isSelected={reason === commonReason}
            onPress={() => form.setValue("reason", commonReason, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Choose one or write your own"
        enterKeyHint="done"
      />
    </ConfirmSheet>
  );
}
