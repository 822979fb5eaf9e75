import { useState, type ReactElement } from "react";
import { useApiQuery } from "@/lib/api";
import { useHotelNow } from "@/lib/time";
import { InlineNotice } from "@/lib/ui";
import { defineVerificationQuery } from "./operation-queries";
import { summarizeVerification } from "./verification-text";
import { VerificationSheet } from "./VerificationSheet";

const PROGRESS_POLL_INTERVAL_MS = 1500;

export function VerificationNotice(): ReactElement | null {
  const now = useHotelNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useApiQuery({
    ...defineVerificationQuery(),
    refetchInterval: ({ state }) => state.data?.isRunning === true && PROGRESS_POLL_INTERVAL_MS,
  });

  if (query.data === undefined) {
    return query.isError ? (
      <InlineNotice
        message="Couldn't load the last verification."
        action={{ label: "Retry", onPress: query.refetch }}
      />
    ) : null;
  }
  const { tone, icon, message } = summarizeVerification(query.data, now);
  return (
    <>
      <InlineNotice tone={tone} icon={icon} message={message} onPress={() => setIsSheetOpen(true)} />
      <VerificationSheet verification={query.data} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
