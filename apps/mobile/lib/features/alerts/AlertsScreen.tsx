import type { ReactElement } from "react";
import { usePagedQuery } from "@/lib/api";
import { goBack } from "@/lib/navigation/go-back";
import { EmptyState, GroupedList, RowGroup, StackScreen } from "@/lib/ui";
import { ALERT_APPEARANCES, type AlertTone } from "./alert-appearance";
import { defineAlertsQuery } from "./alert-queries";
import { AlertRow } from "./AlertRow";
import { NotificationSettingsRow } from "./NotificationSettingsRow";
import { useNotificationPermission } from "./use-notification-permission";

const GROUP_TITLES: Record<AlertTone, string> = { danger: "Urgent", warning: "To follow up" };

export function AlertsScreen(): ReactElement {
  const query = usePagedQuery(defineAlertsQuery());
  const { status = "granted" } = useNotificationPermission();
  return (
    <StackScreen title="Alerts">
      <GroupedList
        query={query}
        items={query.data?.items}
        getKey={(alert) => alert.id}
        getGroupTitle={(alert) => GROUP_TITLES[ALERT_APPEARANCES[alert.type].tone]}
        renderItem={(alert) => <AlertRow alert={alert} />}
        header={
          status !== "granted" && (
            <RowGroup>
              <NotificationSettingsRow />
            </RowGroup>
          )
        }
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title="All clear"
            message="Low batteries, offline devices and keycode problems show here until they're fixed."
            action={{ label: "Back to Dashboard", onPress: goBack }}
          />
        }
      />
    </StackScreen>
  );
}
