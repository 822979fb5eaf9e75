import type { Stay } from "@innlatch/contracts";
import { formatRoomName, hasStayEnded } from "@innlatch/domain";
import type { ReactElement, ReactNode } from "react";
import { useApiQuery } from "@/lib/api";
import { useProperty } from "@/lib/session";
import { useHotelNow } from "@/lib/time";
import { ConfirmSheet, InlineNotice } from "@/lib/ui";
import { defineStayWarningsQuery } from "./stay-queries";
import { formatCancellationConsequence, formatCheckOutConsequence, listStayEndNotices } from "./stay-transition-text";
import { useStayTransition } from "./use-stay-transition";

interface EndStaySheetProps {
  stay: Stay;
  transition: "check-out" | "cancel";
  isOpen: boolean;
  onClose: () => void;
}

function LockNotices({ stay }: { stay: Stay }): ReactNode {
  const { isGatewayConnected } = useProperty();
  // Refetched on each opening, because device reports do not invalidate this query.
  const { data: warnings } = useApiQuery({ ...defineStayWarningsQuery(stay.id), refetchOnMount: "always" });
  const notices = warnings === undefined ? [] : listStayEndNotices(stay, warnings, isGatewayConnected);
  return notices.map((notice) => <InlineNotice key={notice.message} {...notice} />);
}

/** Confirms a check-out or a cancellation. */
export function EndStaySheet({ stay, transition, isOpen, onClose }: EndStaySheetProps): ReactElement {
  const now = useHotelNow();
  const mutation = useStayTransition(stay, transition);
  const { confirmLabel, ...content } =
    transition === "cancel"
      ? {
          title: "Cancel this stay?",
          message: formatCancellationConsequence(stay),
          confirmLabel: "Cancel stay",
          cancelLabel: "Keep stay",
          isDestructive: true,
        }
      : {
          title: `Check out of ${formatRoomName(stay.roomName)}?`,
          message: formatCheckOutConsequence(stay, now),
          confirmLabel: "Check out",
          cancelLabel: "Not now",
        };

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      {...content}
      isOpen={isOpen && !hasStayEnded(stay.status)}
      onClose={closeSheet}
      error={mutation.error}
      confirm={{
        label: confirmLabel,
        isLoading: mutation.isPending,
        onPress: () => mutation.mutate(undefined, { onSuccess: onClose }),
      }}
    >
      <LockNotices stay={stay} />
    </ConfirmSheet>
  );
}
