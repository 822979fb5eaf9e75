import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { getErrorMessage } from "@/lib/api";
import { SPACING } from "@/lib/theme";
import type { IconName } from "../content/Icon";
import { IconBadge } from "../content/IconBadge";
import { IconHalo } from "../content/IconHalo";
import { Text } from "../content/Text";
import { Button, type ButtonAction } from "../controls/Button";
import { Card } from "../layout/Card";
import { Column, Row } from "../layout/Flex";
import { useIsTextLarge } from "../layout/use-is-text-large";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonAction;
  /** A card for one section of a screen, instead of a full-screen state. */
  isCompact?: boolean;
}

export function EmptyState({ icon, title, message, action, isCompact }: EmptyStateProps): ReactElement {
  const hasIcon = !useIsTextLarge();
  if (isCompact) {
    return (
      <Card>
        <Row gap="gap">
          {hasIcon && <IconBadge icon={icon} tone="neutral" />}
          <Column gap="none" isFlexible>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="muted">
              {message}
            </Text>
          </Column>
        </Row>
        {action && <Button variant="tonal" size="compact" {...action} />}
      </Card>
    );
  }
  return (
    <Column gap="gutter" align="center" justify="center" style={styles.screen}>
      {hasIcon && <IconHalo icon={icon} />}
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="subtitle" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button style={styles.button} {...action} />}
    </Column>
  );
}

export function NoMatchesState({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="Nothing here fits what you're looking for."
      action={{ label: "Clear filters", onPress: onClear }}
    />
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn't load this"
      message={getErrorMessage(error)}
      action={{ label: "Retry", icon: "refresh", onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xl, paddingBottom: 2 * SPACING.xl },
  button: { minWidth: "66%" },
});
