import type { StayPreview } from "@innlatch/contracts";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { openIssueKeycode } from "@/lib/features/keycodes/keycode-navigation";
import { formatNightCount, formatShortDateTime, useHotelNow } from "@/lib/time";
import { BottomSheet, Button, MenuRow, RoomBadge, RowGroup, runAfterSheetsClose } from "@/lib/ui";

/** Leads to Issue keycode: directly for one arrival, and through a sheet for several. */
export function ArrivalKeycodesButton({ arrivals: { count, items } }: { arrivals: StayPreview }): ReactElement {
  const now = useHotelNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const onlyStay = count === 1 ? items[0] : undefined;

  function navigateFromSheet(openScreen: () => void): void {
    setIsSheetOpen(false);
    runAfterSheetsClose(openScreen);
  }

  return (
    <>
      <Button
        variant="onHero"
        size="compact"
        icon="key"
        label={count === 1 ? "1 arrival needs a keycode" : `${count} arrivals need a keycode`}
        isWrite
        onPress={() => (onlyStay ? openIssueKeycode(onlyStay.id) : setIsSheetOpen(true))}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Issue a keycode to"
        footer={
          count > items.length && (
            <Button
              variant="tonal"
              label="See all arrivals"
              onPress={() => navigateFromSheet(() => router.navigate("/stays?tab=upcoming"))}
            />
          )
        }
      >
        <RowGroup>
          {items.map((stay) => (
            <MenuRow
              key={stay.id}
              leading={<RoomBadge name={stay.roomName} />}
              title={stay.guestName}
              subtitle={`${formatNightCount(stay.checkInAt, stay.checkOutAt)} · from ${formatShortDateTime(stay.checkInAt, now)}`}
              isWrite
              onPress={() => navigateFromSheet(() => openIssueKeycode(stay.id))}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
