import type { EarlyRequestStatus, Stay } from "@innlatch/contracts";
import { useState, type ReactElement } from "react";
import { usePagedQuery } from "@/lib/api";
import { EmptyState, IconButton, QueryList, SegmentedControl, StackScreen, type IconName } from "@/lib/ui";
import { ArrivingStaySheet } from "./ArrivingStaySheet";
import { defineEarlyRequestsQuery, usePendingEarlyRequestCount } from "./early-request-queries";
import { EarlyRequestCard, EarlyRequestCardSkeleton } from "./EarlyRequestCard";
import { RecordRequestSheet } from "./RecordRequestSheet";
import { RequestSheets } from "./RequestSheets";
import { useRequestActions } from "./use-request-actions";

const EMPTY_STATES: Record<EarlyRequestStatus, { icon: IconName; title: string; message: string }> = {
  pending: {
    icon: "alarm-outline",
    title: "Nobody is waiting",
    message: "When a guest asks to arrive early through their link, it shows here at once.",
  },
  approved: {
    icon: "checkmark-circle-outline",
    title: "Nothing approved yet",
    message: "Approved requests show here, with who approved them and when.",
  },
  declined: {
    icon: "close-circle-outline",
    title: "Nothing declined",
    message: "Declined requests show here, each with its reason.",
  },
};

export function EarlyRequestsScreen(): ReactElement {
  const [status, setStatus] = useState<EarlyRequestStatus>("pending");
  const [isStaySheetOpen, setIsStaySheetOpen] = useState(false);
  const [requestingStay, setRequestingStay] = useState<Stay | null>(null);
  const query = usePagedQuery(defineEarlyRequestsQuery({ status }));
  const pendingCount = usePendingEarlyRequestCount();
  const actions = useRequestActions();
  const recordAction = {
    label: "Record a request",
    icon: "add",
    isWrite: true,
    onPress: () => setIsStaySheetOpen(true),
  } as const;

  function showRecordedRequest(): void {
    setRequestingStay(null);
    setStatus("pending");
  }

  const statusControl = (
    <SegmentedControl
      label="Requests"
      options={[
        { value: "pending", label: pendingCount > 0 ? `Pending ${pendingCount}` : "Pending" },
        { value: "approved", label: "Approved" },
        { value: "declined", label: "Declined" },
      ]}
      value={status}
      onChange={setStatus}
    />
  );
  return (
    <StackScreen title="Early check-in" actions={<IconButton {...recordAction} />} toolbar={statusControl}>
      <QueryList
        key={status}
        query={query}
        items={query.data?.items}
        getKey={(request) => request.id}
        renderItem={(request) => <EarlyRequestCard request={request} actions={actions} />}
        empty={<EmptyState {...EMPTY_STATES[status]} action={recordAction} />}
        skeleton={
          <>
            <EarlyRequestCardSkeleton />
            <EarlyRequestCardSkeleton />
          </>
        }
      />
      <RequestSheets actions={actions} />
      <ArrivingStaySheet
        isOpen={isStaySheetOpen}
        onClose={() => setIsStaySheetOpen(false)}
        onSelect={setRequestingStay}
      />
      <RecordRequestSheet
        stay={requestingStay}
        onClose={() => setRequestingStay(null)}
        onRecorded={showRecordedRequest}
      />
    </StackScreen>
  );
}
