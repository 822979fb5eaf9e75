import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { usePendingEarlyRequestCount } from "@/lib/features/early-requests/early-request-queries";
import { createTabOptions, renderTabBar, useTabBarOptions } from "@/lib/navigation/tab-options";

const MORE_TAB_OPTIONS = createTabOptions("More", "ellipsis-horizontal-circle-outline", "ellipsis-horizontal-circle");

export default function TabLayout(): ReactElement {
  const pendingRequestCount = usePendingEarlyRequestCount();
  return (
    <Tabs tabBar={renderTabBar} screenOptions={useTabBarOptions()}>
      <Tabs.Screen name="index" options={createTabOptions("Dashboard", "grid-outline", "grid")} />
      <Tabs.Screen name="stays" options={createTabOptions("Stays", "bed-outline", "bed")} />
      <Tabs.Screen name="devices" options={createTabOptions("Devices", "hardware-chip-outline", "hardware-chip")} />
      <Tabs.Screen name="history" options={createTabOptions("History", "time-outline", "time")} />
      <Tabs.Screen name="more" options={{ ...MORE_TAB_OPTIONS, tabBarBadge: pendingRequestCount || undefined }} />
    </Tabs>
  );
}
