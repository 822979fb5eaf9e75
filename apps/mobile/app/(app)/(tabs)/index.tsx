import type { ReactElement } from "react";
import { TabScreen } from "@/lib/ui";

export default function DashboardRoute(): ReactElement {
  return <TabScreen title="Dashboard" />;
}
