import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type AccessibilityProps } from "react-native";
import { MIN_TOUCH_SIZE, OPACITY, SIZE, SPACING, type ColorName, type Tone } from "@/lib/theme";
import { Icon, type IconName } from "../content/Icon";
import { IconBadge } from "../content/IconBadge";
import { Text } from "../content/Text";
import { Button, type ButtonAction } from "../controls/Button";
import { Touchable } from "../controls/Touchable";
import { useIsDisabled, type DisabledProps } from "../controls/use-is-disabled";
import { Row } from "../layout/Flex";
import { useIsNarrow } from "../layout/use-is-narrow";
import { useIsTextLarge } from "../layout/use-is-text-large";

interface ListRowProps extends DisabledProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Truncates a subtitle that has no good place to wrap, such as an e-mail address. */
  subtitleLineCount?: number;
  /** Muted lines under the subtitle. */
  details?: readonly string[];
  /** Shown in an IconBadge of `tone`, unless large text needs the width. */
  icon?: IconName;
  tone?: Tone;
  /** Replaces the IconBadge, such as with a RoomBadge or an Avatar. With large text it moves above the title. */
  leading?: ReactNode;
  /** A pill or short text at the end. It moves under the subtitle when the row is narrow. */
  trailing?: ReactNode;
  trailingIcon?: IconName;
  /** A switch or an IconButton at the end, outside the row's own press target. */
  control?: ReactNode;
  /** A text button at the end. With large text it moves under the row. */
  action?: ButtonAction;
  onPress?: () => unknown;
  /** The role, name or state of a pressable row, where a button named by its content does not describe it. */
  accessibility?: AccessibilityProps;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, titleColor, subtitle, subtitleColor = "muted", icon, tone, leading, trailing, trailingIcon } = props;
  const { control, action, onPress, accessibility } = props;
  const isNarrow = useIsNarrow();
  const isTextLarge = useIsTextLarge();
  const isDisabled = useIsDisabled(props);
  const trailingElement =
    typeof trailing === "string" ? (
      <Text variant="caption" color="muted" isTabular>
        {trailing}
      </Text>
    ) : (
      trailing
    );

  const content = (
    <>
      {!isTextLarge && (icon ? <IconBadge icon={icon} tone={tone} /> : leading)}
      <View style={styles.texts}>
        {isTextLarge && leading ? <View style={styles.stackedLeading}>{leading}</View> : null}
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={subtitleColor} numberOfLines={props.subtitleLineCount}>
            {subtitle}
          </Text>
        )}
        {props.details?.map((detail) => (
          <Text key={detail} variant="caption" color="muted">
            {detail}
          </Text>
        ))}
        {isNarrow && trailing ? <View style={styles.stackedTrailing}>{trailingElement}</View> : null}
      </View>
      {!isNarrow && trailingElement}
      {trailingIcon && <Icon name={trailingIcon} size="button" color={titleColor ?? "muted"} />}
    </>
  );

  const button = action && <Button variant="text" {...action} />;

  return (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      <Row gap="gap">
        {onPress ? (
          <Touchable isDisabled={isDisabled} onPress={onPress} style={styles.content} {...accessibility}>
            {content}
          </Touchable>
        ) : (
          <View style={styles.content}>{content}</View>
        )}
        {control}
        {!isTextLarge && button}
      </Row>
      {isTextLarge && button && <View style={styles.stackedAction}>{button}</View>}
    </View>
  );
}

/** A row that opens another screen. */
export function MenuRow(props: ListRowProps & { onPress: () => unknown }): ReactElement {
  return <ListRow trailingIcon="chevron-forward" {...props} />;
}

/** A label and its value, for a RowGroup of facts. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible justify="space-between" isWrapping style={[styles.row, styles.detail]}>
      <Text color="muted">{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.card },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    minHeight: SIZE.row,
    paddingVertical: SPACING.sm + SPACING.xxs,
  },
  texts: { flex: 1 },
  stackedLeading: { alignItems: "flex-start", marginVertical: SPACING.xs },
  stackedAction: { alignItems: "flex-start", marginTop: -SPACING.sm, marginBottom: SPACING.xs },
  stackedTrailing: { alignItems: "flex-start", marginTop: SPACING.sm, marginBottom: SPACING.xxs },
  disabled: { opacity: OPACITY.disabled },
  detail: { rowGap: 0, minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.gap },
});
