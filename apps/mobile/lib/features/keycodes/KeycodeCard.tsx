import type { Keycode } from "@innlatch/contracts";
import { formatMaskedKeycode } from "@innlatch/domain";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useProperty } from "@/lib/session";
import { FONT_FAMILY, SPACING } from "@/lib/theme";
import { useHotelNow } from "@/lib/time";
import { Button, Card, Column, InlineNotice, Row, StatusLine, StatusPill, Text } from "@/lib/ui";
import { formatKeycodeValidity, getKeycodeState, hasKeycodeStarted, KEYCODE_STATE_PILLS } from "./keycode-state";
import { describeLockSyncs, formatLockSyncLine } from "./lock-sync-text";
import { findRoomDoorNotice } from "./room-door-notice";
import { useRoomAccessNotice } from "./use-room-access-notice";

interface KeycodeCardProps {
  keycode: Keycode;
  /** The code was sent to a phone number or address that has since been corrected. */
  isMisdirected: boolean;
  onResend: () => void;
  onRevoke: () => void;
}

export function KeycodeCard({ keycode, isMisdirected, onResend, onRevoke }: KeycodeCardProps): ReactElement {
  const { isGatewayConnected } = useProperty();
  const now = useHotelNow();
  const state = getKeycodeState(keycode, now);
  const pill = KEYCODE_STATE_PILLS[state];
  // Green would suggest that the code already opens its doors.
  const pillTone = state === "active" && !hasKeycodeStarted(keycode, now) ? "primary" : pill.tone;
  const syncContext = { keycode, isGatewayConnected, now };
  const accessNotice = useRoomAccessNotice(keycode);
  const doorNotice = accessNotice ?? findRoomDoorNotice(syncContext);
  const buttonProps = { size: "compact", isWrite: true, style: styles.button } as const;

  return (
    <Card label={`Keycode ending in ${keycode.last2}`}>
      <Column gap="xxs">
        <Row justify="space-between" isWrapping>
          <Text variant="subtitle" isTabular style={styles.digits}>
            {formatMaskedKeycode(keycode.last2)}
          </Text>
          <StatusPill label={pill.label} tone={doorNotice?.tone ?? pillTone} />
        </Row>
        <Text variant="caption" color="muted">
          {`${formatKeycodeValidity(keycode, now)} · issued by ${keycode.issuedByName}`}
        </Text>
      </Column>
      <Column gap="sm">
        {describeLockSyncs(syncContext).map((lock) => (
          <StatusLine
            key={lock.deviceId}
            icon={lock.icon}
            iconColor={lock.tone}
            color={lock.tone === "warning" || lock.tone === "danger" ? lock.tone : "text"}
            label={formatLockSyncLine(lock)}
          />
        ))}
        {keycode.lockSyncs.length === 0 && (
          <StatusLine icon="alert-circle" iconColor="warning" label="No door opens with this code yet" />
        )}
      </Column>
      {accessNotice && <InlineNotice {...accessNotice} />}
      {state === "active" && isMisdirected && (
        <InlineNotice
          tone="danger"
          message="This code went to an old number or address, so a stranger may have it. Resend to replace it."
        />
      )}
      {state === "active" && (
        <Row isWrapping>
          <Button
            variant="tonal"
            label="Resend"
            accessibleName={`Resend keycode ending in ${keycode.last2}`}
            onPress={onResend}
            {...buttonProps}
          />
          <Button
            variant="danger"
            label="Revoke"
            accessibleName={`Revoke keycode ending in ${keycode.last2}`}
            onPress={onRevoke}
            {...buttonProps}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: FONT_FAMILY.bold, letterSpacing: SPACING.xxs },
  button: { flexGrow: 1 },
});
