import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, useTheme } from "@/lib/theme";
import { Card } from "../layout/Card";
import { Row } from "../layout/Flex";
import { Text } from "./Text";

interface MessagePreviewProps {
  title: string;
  subject?: string | null;
  /** The rendered message, whose last line is the guest link. */
  body: string;
  /** Shows the length of `body` against this limit. */
  maxLength?: number;
}

export function MessagePreview({ title, subject, body, maxLength }: MessagePreviewProps): ReactElement {
  const { colors } = useTheme();
  const linkIndex = body.lastIndexOf("\n") + 1;
  return (
    <Card gap="sm">
      <Row justify="space-between" isWrapping>
        <Text variant="caption" color="muted">
          {title}
        </Text>
        {maxLength !== undefined && (
          <Text variant="caption" color={body.length > maxLength ? "danger" : "muted"} isTabular>
            {body.length} of {maxLength}
          </Text>
        )}
      </Row>
      <View style={[styles.bubble, { backgroundColor: colors.subtleFill }]}>
        {subject ? <Text variant="bodyStrong">{subject}</Text> : null}
        <Text>
          {body.slice(0, linkIndex)}
          <Text color="primary">{body.slice(linkIndex)}</Text>
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: { gap: SPACING.xs, padding: SPACING.gap, borderRadius: RADIUS.tile, borderBottomLeftRadius: SPACING.xs },
});
