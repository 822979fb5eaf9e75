import type { OperationFilter } from "@innlatch/contracts";
import { useState, type ReactElement } from "react";
import { useApiQuery, useIsOnline } from "@/lib/api";
import { InlineNotice } from "@/lib/ui";
import { defineOutagesQuery } from "./operation-queries";
import { formatOutageMessage } from "./outage-text";
import { OutageSheet } from "./OutageSheet";

/** Says whether the history of the filtered room or device can have gaps in the filtered period. */
export function OutageNotice({ filter }: { filter: OperationFilter }): ReactElement {
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: summary, isError, refetch } = useApiQuery(defineOutagesQuery(filter));

  if (summary === undefined) {
    return isError && isOnline ? (
      <InlineNotice message="Couldn't check for gaps." action={{ label: "Retry", onPress: refetch }} />
    ) : (
      <InlineNotice icon="cloud-outline" message={isOnline ? "Checking for gaps…" : "Reconnect to check for gaps"} />
    );
  }
  if (summary.items.length === 0) {
    return <InlineNotice tone="success" icon="cloud-done" message="No gaps: nothing here went offline" />;
  }
  return (
    <>
      <InlineNotice
        tone="warning"
        icon="cloud-offline"
        message={formatOutageMessage(summary)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OutageSheet summary={summary} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
