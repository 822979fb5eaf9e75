import type { Stay } from "@innlatch/contracts";
import { formatFloorName, formatRoomName, hasStayEnded } from "@innlatch/domain";
import { useState, type ReactElement } from "react";
import { formatRelativeDateTime, useHotelNow } from "@/lib/time";
import {
  Button,
  Column,
  HeroCard,
  ProgressBar,
  Row,
  StatusPill,
  Text,
  TileRow,
  useIsNarrow,
  type ButtonAction,
} from "@/lib/ui";
import { CheckInSheets } from "./CheckInSheets";
import { EndStaySheet } from "./EndStaySheet";
import { formatGuestPhone } from "./guest-phone";
import { openChangeStay } from "./stay-navigation";
import { computeStayProgress, STAY_STATUS_LABELS } from "./stay-state";
import { useCheckIn } from "./use-check-in";

/** A longer name is set smaller, so that its words fit on a line. */
const MAX_TITLE_NAME_LENGTH = 22;

function formatRoomLine({ roomName, roomFloor }: Stay): string {
  return roomFloor === null ? formatRoomName(roomName) : `${formatRoomName(roomName)} · ${formatFloorName(roomFloor)}`;
}

/** The guest, the dates and the status, with Check in or Check out and Change stay. */
export function StayHero({ stay }: { stay: Stay }): ReactElement {
  const now = useHotelNow();
  const isNarrow = useIsNarrow();
  const checkIn = useCheckIn(stay);
  const [isCheckOutOpen, setIsCheckOutOpen] = useState(false);
  const contactLine = [formatGuestPhone(stay), stay.guestEmail].filter(Boolean).join(isNarrow ? "\n" : " · ");
  const ActionGroup = isNarrow ? Column : TileRow;
  const primaryAction: ButtonAction =
    stay.status === "booked"
      ? { label: "Check in", icon: "log-in-outline", isLoading: checkIn.isPending, onPress: checkIn.startCheckIn }
      : { label: "Check out", icon: "log-out-outline", onPress: () => setIsCheckOutOpen(true) };

  return (
    <>
      <HeroCard>
        <Column gap="xxs">
          <Row>
            <Column isFlexible>
              <Text variant="overline" color="onHeroMuted">
                {formatRoomLine(stay)}
              </Text>
            </Column>
            <StatusPill tone="onHero" label={STAY_STATUS_LABELS[stay.status]} />
          </Row>
          <Text
            role="heading"
            aria-level={2}
            variant={stay.guestName.length > MAX_TITLE_NAME_LENGTH ? "subtitle" : "title"}
            color="onHero"
          >
            {stay.guestName}
          </Text>
          {contactLine !== "" && (
            <Text variant="caption" color="onHeroMuted" selectable>
              {contactLine}
            </Text>
          )}
        </Column>
        <Column gap="sm">
          <ProgressBar label="Stay progress" progress={computeStayProgress(stay, now)} isOnHero />
          <Row justify="space-between" isWrapping>
            <Text variant="caption" color="onHeroMuted" isTabular>
              {formatRelativeDateTime(stay.checkInAt, now)}
            </Text>
            <Text variant="caption" color="onHeroMuted" isTabular>
              {formatRelativeDateTime(stay.checkOutAt, now)}
            </Text>
          </Row>
        </Column>
        {!hasStayEnded(stay.status) && (
          <ActionGroup gap="sm">
            <Button variant="onHero" size="compact" isWrite {...primaryAction} />
            <Button
              variant="onHeroTonal"
              size="compact"
              label="Change stay"
              icon="calendar-outline"
              isWrite
              onPress={() => openChangeStay(stay.id)}
            />
          </ActionGroup>
        )}
      </HeroCard>
      <CheckInSheets stay={stay} checkIn={checkIn} />
      <EndStaySheet
        stay={stay}
        transition="check-out"
        isOpen={isCheckOutOpen}
        onClose={() => setIsCheckOutOpen(false)}
      />
    </>
  );
}
