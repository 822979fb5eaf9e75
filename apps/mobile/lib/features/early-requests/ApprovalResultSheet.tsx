import { formatRoomName } from "@innlatch/domain";
import type { ReactElement } from "react";
import { openIssueKeycode } from "@/lib/features/keycodes/keycode-navigation";
import { openStay } from "@/lib/features/stays/stay-navigation";
import { useProperty } from "@/lib/session";
import { formatShortDateTime, useHotelNow } from "@/lib/time";
import {
  BottomSheet,
  Button,
  InlineNotice,
  ListRow,
  RowGroup,
  runAfterSheetsClose,
  StatusPill,
  type IconName,
} from "@/lib/ui";
import { getKeycodeOutcome, getMessageOutcome, isKeycodeMissing, type Outcome } from "./decision-outcomes";
import type { RequestProps } from "./use-request-actions";

function OutcomeRow({ icon, title, outcome }: { icon: IconName; title: string; outcome: Outcome }): ReactElement {
  const { text, label, tone } = outcome;
  return <ListRow icon={icon} title={title} subtitle={text} trailing={<StatusPill label={label} tone={tone} />} />;
}

/** Follows an approval to the door and to the guest. */
export function ApprovalResultSheet({ request, actions }: RequestProps): ReactElement {
  const now = useHotelNow();
  const { isGatewayConnected } = useProperty();
  const { stay } = request;
  const keycodeOutcome = getKeycodeOutcome(request, { now, isGatewayConnected });
  const messageOutcome = getMessageOutcome(request);
  const shouldIssueKeycode = isKeycodeMissing(request);
  const hasFailure = keycodeOutcome.tone === "danger" || messageOutcome.tone === "danger";

  function openScreen(navigate: (stayId: string) => void): void {
    actions.closeSheet();
    runAfterSheetsClose(() => navigate(stay.id));
  }

  const footer = (
    <>
      {shouldIssueKeycode && (
        <Button icon="key" label="Issue keycode" isWrite onPress={() => openScreen(openIssueKeycode)} />
      )}
      {hasFailure && <Button variant="tonal" label="Open stay" onPress={() => openScreen(openStay)} />}
      <Button variant={shouldIssueKeycode ? "neutral" : "primary"} label="Done" onPress={actions.closeSheet} />
    </>
  );
  return (
    <BottomSheet
      isOpen={actions.openSheetName === "approval_result"}
      onClose={actions.closeSheet}
      title="Early check-in approved"
      footer={footer}
    >
      <InlineNotice
        tone="success"
        message={`${stay.guestName} has ${formatRoomName(stay.roomName)} from ${formatShortDateTime(stay.checkInAt, now)}.`}
      />
      <RowGroup>
        <OutcomeRow icon="key-outline" title="Keycode" outcome={keycodeOutcome} />
        <OutcomeRow icon="chatbubble-outline" title="Message" outcome={messageOutcome} />
      </RowGroup>
    </BottomSheet>
  );
}
