import type { Stay } from "@innlatch/contracts";
import { useState, type ReactElement } from "react";
import { usePagedQuery } from "@/lib/api";
import { useProperty } from "@/lib/session";
import { useHotelNow } from "@/lib/time";
import { Column, MenuRow, QueryContent, RowGroup, SectionHeader } from "@/lib/ui";
import { defineEarlyRequestsQuery } from "./early-request-queries";
import { EarlyRequestCard, EarlyRequestCardSkeleton } from "./EarlyRequestCard";
import { InvitationSheet } from "./InvitationSheet";
import { RecordRequestSheet } from "./RecordRequestSheet";
import { listRequestTimeOptions } from "./request-times";
import { RequestSheets } from "./RequestSheets";
import { useRequestActions } from "./use-request-actions";

/** The stay's latest request, and the ways to start one while an earlier arrival is still possible. */
export function EarlyCheckInSection({ stay }: { stay: Stay }): ReactElement | null {
  const now = useHotelNow();
  const { standardCheckIn } = useProperty();
  const [openSheetName, setOpenSheetName] = useState<"invitation" | "record" | null>(null);
  const query = usePagedQuery(defineEarlyRequestsQuery({ stayId: stay.id, limit: 1 }));
  const actions = useRequestActions();
  const request = query.data?.items[0];
  const hasPendingRequest = stay.pendingEarlyRequestTime !== null;
  const canArriveEarlier =
    stay.status === "booked" && listRequestTimeOptions(stay.checkInAt, standardCheckIn, now).length > 0;
  if (request === undefined && !hasPendingRequest && !canArriveEarlier) {
    return null;
  }

  const recordAction = { label: "New request", isWrite: true, onPress: () => setOpenSheetName("record") };
  const startRows = (
    <RowGroup>
      <MenuRow
        icon="paper-plane-outline"
        title="Send early check-in link"
        subtitle="The guest picks a time"
        isWrite
        onPress={() => setOpenSheetName("invitation")}
      />
      <MenuRow
        icon="call-outline"
        title="Record a request"
        subtitle="If they called or wrote"
        isWrite
        onPress={recordAction.onPress}
      />
    </RowGroup>
  );
  return (
    <Column>
      <SectionHeader
        title="Early check-in"
        action={canArriveEarlier && request?.status === "approved" ? recordAction : undefined}
      />
      <QueryContent query={query} isCompact skeleton={hasPendingRequest ? <EarlyRequestCardSkeleton /> : undefined}>
        {() => (
          <>
            {request && <EarlyRequestCard request={request} actions={actions} isOnStayDetail />}
            {canArriveEarlier && (request === undefined || request.status === "declined") && startRows}
          </>
        )}
      </QueryContent>
      <RequestSheets actions={actions} />
      <InvitationSheet stay={stay} isOpen={openSheetName === "invitation"} onClose={() => setOpenSheetName(null)} />
      <RecordRequestSheet stay={openSheetName === "record" ? stay : null} onClose={() => setOpenSheetName(null)} />
    </Column>
  );
}
