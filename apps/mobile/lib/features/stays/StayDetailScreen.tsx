import type { Stay } from "@innlatch/contracts";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useApiQuery, useIsOnline } from "@/lib/api";
import { AccessSection } from "@/lib/features/access/AccessSection";
import { GuestLinkSection } from "@/lib/features/access/GuestLinkSection";
import { GuestDeletionSection } from "@/lib/features/data-deletion/GuestDeletionSection";
import { EarlyCheckInSection } from "@/lib/features/early-requests/EarlyCheckInSection";
import { StayTimelineSection } from "@/lib/features/history/StayTimelineSection";
import { openIssueKeycode } from "@/lib/features/keycodes/keycode-navigation";
import { defineKeycodesQuery } from "@/lib/features/keycodes/keycode-queries";
import { KeycodesSection } from "@/lib/features/keycodes/KeycodesSection";
import { MessagesSection } from "@/lib/features/messages/MessagesSection";
import { useHotelNow } from "@/lib/time";
import { Button, EmptyState, QueryContent, ScrollContent, SkeletonRows, SkeletonShape, StackScreen } from "@/lib/ui";
import { ExpiredKeycodeNotice } from "./ExpiredKeycodeNotice";
import { useStay } from "./stay-queries";
import { needsKeycode } from "./stay-state";
import { StayHero } from "./StayHero";
import { StayMenu } from "./StayMenu";
import { StayStatusNotice } from "./StayStatusNotice";

/** The scroll offset at which the guest's name in the hero card leaves the screen. */
const NAME_SCROLL_OFFSET = 80;

const SKELETON = (
  <>
    <SkeletonShape shape="hero" />
    <SkeletonRows rowCount={2} hasHeader />
    <SkeletonRows rowCount={3} hasHeader />
  </>
);

function StaySections({ stay }: { stay: Stay }): ReactElement {
  const isOnline = useIsOnline();
  const { data: keycodes } = useApiQuery(defineKeycodesQuery(stay.id));
  // A pending request goes before the keycodes. It stays there once decided, since a move would unmount its sheets.
  const [isRequestFirst, setIsRequestFirst] = useState(false);
  if (!isRequestFirst && stay.pendingEarlyRequestTime !== null) {
    setIsRequestFirst(true);
  }

  // The sections load together, so the keycodes stand for all of them.
  if (!isOnline && keycodes === undefined) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Needs a connection"
        message="This stay's keycodes, access and messages load when you're back online."
        isCompact
      />
    );
  }
  return (
    <>
      <ExpiredKeycodeNotice stay={stay} />
      {isRequestFirst && <EarlyCheckInSection stay={stay} />}
      <KeycodesSection stay={stay} />
      {!isRequestFirst && <EarlyCheckInSection stay={stay} />}
      <AccessSection stay={stay} />
      <MessagesSection stay={stay} />
      <GuestLinkSection stay={stay} />
      <StayTimelineSection stay={stay} />
      <GuestDeletionSection stay={stay} />
    </>
  );
}

export function StayDetailScreen(): ReactElement {
  const { id, isNew } = useLocalSearchParams<{ id: string; isNew?: string }>();
  const now = useHotelNow();
  const query = useStay(id);
  const stay = query.data;
  const [isNameOffscreen, setIsNameOffscreen] = useState(false);
  const shouldOfferKeycode = isNew === "true" && stay !== undefined && needsKeycode(stay, now);

  return (
    <StackScreen
      title={stay && isNameOffscreen ? stay.guestName : "Stay"}
      actions={stay && <StayMenu stay={stay} />}
      footer={
        shouldOfferKeycode && (
          <Button label="Continue to keycode" icon="key" isWrite onPress={() => openIssueKeycode(id)} />
        )
      }
    >
      <ScrollContent
        isRefreshable
        onScroll={({ nativeEvent }) => setIsNameOffscreen(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)}
      >
        <QueryContent query={query} skeleton={SKELETON}>
          {(data) => (
            <>
              <StayHero stay={data} />
              <StayStatusNotice stay={data} />
              <StaySections stay={data} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
