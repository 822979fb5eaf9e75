import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY } from "@/lib/theme";
import { Text } from "../content/Text";
import { Button, type ButtonAction } from "../controls/Button";
import { Row } from "./Flex";
import { useIsTextLarge } from "./use-is-text-large";

interface SectionHeaderProps {
  title: string;
  variant?: "section" | "overline";
  /** Muted text after the title, such as "1 of 3". */
  detail?: string;
  action?: ButtonAction;
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  variant = "section",
  detail,
  action,
  trailing,
}: SectionHeaderProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    // With large text the title keeps its own width, and an action that no longer fits wraps under it.
    <Row justify="space-between" isWrapping={isTextLarge} style={styles.header}>
      <Row gap={isTextLarge ? "sm" : "xs"} align="baseline" isFlexible={!isTextLarge} isWrapping style={styles.texts}>
        <Text role="heading" aria-level={2} variant={variant} color={variant === "overline" ? "muted" : "text"}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </Row>
      {trailing}
      {action && (
        // The button keeps its touch size without making the header taller than its text.
        <View style={{ marginVertical: (TYPOGRAPHY[variant].lineHeight - MIN_TOUCH_SIZE) / 2 }}>
          <Button variant="text" {...action} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
  texts: { maxWidth: "100%" },
});
