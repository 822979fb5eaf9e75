import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ReactElement } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { Button, Card, Column, IconBadge, Row, Text } from "@/lib/ui";
import { useNotificationPermission } from "./use-notification-permission";

const usePromptStore = create<{ isAnswered: boolean }>()(
  persist((): { isAnswered: boolean } => ({ isAnswered: false }), {
    name: "innlatch.notificationPrompt",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function dismissPrompt(): void {
  usePromptStore.setState({ isAnswered: true });
}

/** Gives the reason for notifications before the system prompt, which iOS shows only once. It is not repeated. */
export function NotificationPromptCard(): ReactElement | null {
  const { status, requestPermission } = useNotificationPermission();
  const isAnswered = usePromptStore((state) => state.isAnswered);
  if (status !== "requestable" || isAnswered) {
    return null;
  }

  return (
    <Card label="Notifications">
      <Row gap="gap" align="flex-start">
        <IconBadge icon="notifications-outline" />
        <Column gap="xxs" isFlexible>
          <Text variant="bodyStrong">Be the first to know</Text>
          <Text variant="caption" color="muted">
            Get a notification when a battery runs low or a keycode is missing from its door.
          </Text>
        </Column>
      </Row>
      <Row align="stretch">
        <Button variant="neutral" size="compact" label="Not now" onPress={dismissPrompt} />
        <Column isFlexible>
          <Button
            variant="tonal"
            size="compact"
            label="Notify me"
            onPress={() => requestPermission().then(dismissPrompt)}
          />
        </Column>
      </Row>
    </Card>
  );
}
