import { router } from "expo-router";
import type { ReactElement } from "react";
import { useSessionStore } from "@/lib/session";
import { EmptyState, Screen, ScrollContent } from "@/lib/ui";

export function NotFoundScreen(): ReactElement {
  const startPath = useSessionStore(({ account, propertyId }) => {
    if (account === null) {
      return "/sign-in";
    }
    return propertyId === null ? "/properties" : "/";
  });
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="compass-outline"
          title="Screen not found"
          message="This link doesn't lead anywhere in Innlatch."
          action={{ label: "Go to the start", onPress: () => router.dismissTo(startPath) }}
        />
      </ScrollContent>
    </Screen>
  );
}
