import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme, type Tone } from "@/lib/theme";
import { Icon, type IconName } from "../content/Icon";
import { Text } from "../content/Text";
import { Button, type ButtonAction } from "../controls/Button";
import { Touchable } from "../controls/Touchable";
import { Row } from "../layout/Flex";
import { useIsNarrow } from "../layout/use-is-narrow";
import { useAnnouncement } from "./use-announcement";

export const ICON_BY_TONE: Record<Tone, IconName> = {
  primary: "information-circle",
  neutral: "information-circle-outline",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};

export interface Notice {
  message: string;
  tone: Tone;
}

interface InlineNoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** A button at the end, such as Retry. */
  action?: ButtonAction;
  /** Makes the whole notice a button with a chevron. Not combined with `action`. */
  onPress?: () => void;
  /** Defaults to "alert" for the danger tone. */
  role?: "alert" | "status";
}

export function InlineNotice(props: InlineNoticeProps): ReactElement {
  const { message, tone = "neutral", icon, action, onPress, role = tone === "danger" ? "alert" : "status" } = props;
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const noticeStyle = [styles.notice, { backgroundColor: colors[`${tone}Container`] }];
  const button = action && <Button variant="surface" size="compact" {...action} />;
  const content = (
    <Row style={styles.content}>
      <Icon name={icon ?? ICON_BY_TONE[tone]} size="button" color={tone} />
      <Text variant="captionMedium" color={tone} style={styles.message}>
        {message}
      </Text>
      {onPress && <Icon name="chevron-forward" size="sm" color={tone} />}
      {!isNarrow && button}
    </Row>
  );

  return (
    <View role={role} style={!onPress && noticeStyle}>
      {onPress ? (
        <Touchable aria-label={message} onPress={onPress} style={[noticeStyle, styles.pressable]}>
          {content}
        </Touchable>
      ) : (
        content
      )}
      {isNarrow && button}
    </View>
  );
}

/** The failure of a save or a command, which screen readers announce. Renders nothing without a `message`. */
export function ErrorNotice({
  message,
  ...noticeProps
}: Pick<InlineNoticeProps, "action" | "onPress"> & { message: string | null | undefined }): ReactElement | null {
  useAnnouncement(message);
  return message ? <InlineNotice tone="danger" message={message} {...noticeProps} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.sm + SPACING.xxs,
    borderRadius: RADIUS.input,
  },
  pressable: { minHeight: MIN_TOUCH_SIZE },
  content: { gap: SPACING.sm + SPACING.xxs },
  message: { flex: 1 },
});
