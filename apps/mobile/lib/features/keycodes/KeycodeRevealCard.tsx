import type { Keycode, Stay } from "@innlatch/contracts";
import { formatMaskedKeycode, formatRoomName, KEYCODE_LENGTH } from "@innlatch/domain";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useProperty } from "@/lib/session";
import { DURATION_MS, SPACING } from "@/lib/theme";
import { formatRelativeDateTime, useHotelNow } from "@/lib/time";
import { Column, HeroCard, Icon, Row, Text } from "@/lib/ui";
import { hasKeycodeStarted } from "./keycode-state";

const GROUP_LENGTH = KEYCODE_LENGTH / 2;
const CARD_ENTRY = FadeInDown.duration(DURATION_MS.normal);
const DIGITS_ENTRY = FadeInDown.duration(DURATION_MS.slow).delay(DURATION_MS.normal);
export const REVEAL_DURATION_MS = DURATION_MS.normal + DURATION_MS.slow;

interface KeycodeRevealCardProps {
  keycode: Keycode;
  /** Without it, only the last two digits are shown. */
  code: string | undefined;
  stay: Stay | undefined;
}

function CardField({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column accessible gap="none" style={styles.field}>
      <Text variant="caption" color="onHeroMuted">
        {label}
      </Text>
      <Text variant="bodyStrong" color="onHero">
        {value}
      </Text>
    </Column>
  );
}

export function KeycodeRevealCard({ keycode, code, stay }: KeycodeRevealCardProps): ReactElement {
  const property = useProperty();
  const now = useHotelNow();
  const digits = code ?? formatMaskedKeycode(keycode.last2);

  return (
    <Animated.View entering={CARD_ENTRY}>
      <HeroCard variant="keycode" gap="card">
        <Row>
          <Text variant="overline" color="onHeroMuted" style={styles.fill}>
            {property.name}
          </Text>
          <Icon name="key" size="lg" color="brass" />
        </Row>
        <Animated.View entering={DIGITS_ENTRY}>
          <Text
            variant="display"
            color="brass"
            // Spaces make a screen reader say each digit instead of two numbers.
            aria-label={
              code === undefined ? `Keycode ending in ${keycode.last2}` : `Keycode ${Array.from(code).join(" ")}`
            }
            // The digits already fill the card on a 320-point screen.
            allowFontScaling={false}
            style={styles.digits}
          >
            {digits.slice(0, GROUP_LENGTH)} {digits.slice(GROUP_LENGTH)}
          </Text>
        </Animated.View>
        {stay && (
          <CardField
            label={keycode.spaceIds.includes(stay.roomId) ? formatRoomName(stay.roomName) : "Common areas"}
            value={stay.guestName}
          />
        )}
        <Row justify="space-between" isWrapping>
          <CardField
            label="From"
            value={hasKeycodeStarted(keycode, now) ? "Now" : formatRelativeDateTime(keycode.validFrom, now)}
          />
          <CardField
            label="Until"
            value={formatRelativeDateTime(keycode.revocationRequestedAt ?? keycode.validTo, now)}
          />
        </Row>
      </HeroCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  digits: { letterSpacing: SPACING.xs },
  field: { flexShrink: 1 },
});
