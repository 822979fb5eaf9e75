import type { Stay, StayMessagePreview } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { apiClient, useApiMutation, useApiQuery } from "@/lib/api";
import { defineMessagePreviewsQuery } from "@/lib/features/messages/message-queries";
import { formatChannelProblem } from "@/lib/features/messages/message-text";
import { MessagePreviewList } from "@/lib/features/messages/MessagePreviewList";
import { ConfirmSheet, InlineNotice, QueryContent } from "@/lib/ui";

function hasAvailableChannel(previews: readonly StayMessagePreview[]): boolean {
  return previews.some(({ availability }) => availability === "available");
}

function InvitationPreviews({ previews }: { previews: readonly StayMessagePreview[] }): ReactElement {
  const warnings = previews
    .filter(({ availability }) => availability !== "no_recipient")
    .flatMap((preview) => formatChannelProblem(preview) ?? []);
  if (!hasAvailableChannel(previews)) {
    warnings.push("You can still share the link yourself, under Guest link.");
  }
  return (
    <>
      {warnings.length > 0 && <InlineNotice tone="warning" message={warnings.join(" ")} />}
      <MessagePreviewList previews={previews} />
    </>
  );
}

interface InvitationSheetProps {
  stay: Stay;
  isOpen: boolean;
  onClose: () => void;
}

export function InvitationSheet({ stay, isOpen, onClose }: InvitationSheetProps): ReactElement {
  const previewQuery = useApiQuery({
    ...defineMessagePreviewsQuery(stay.id, { event: "early_invitation" }),
    enabled: isOpen,
  });
  const mutation = useApiMutation({
    sendRequest: () => apiClient.post<undefined>(`/stays/${stay.id}/early-invitation`),
    invalidates: ["messages"],
    successMessage: "The link is on its way",
    hasInlineError: true,
    onSuccess: onClose,
  });

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="Send early check-in link?"
      message={`${stay.guestName} can then pick an arrival time, and you decide.`}
      error={mutation.error}
      confirm={{
        label: "Send link",
        icon: "paper-plane-outline",
        isDisabled: !hasAvailableChannel(previewQuery.data ?? []),
        isLoading: mutation.isPending,
        onPress: mutation.mutate,
      }}
    >
      <QueryContent query={previewQuery} isCompact>
        {(previews) => <InvitationPreviews previews={previews} />}
      </QueryContent>
    </ConfirmSheet>
  );
}
