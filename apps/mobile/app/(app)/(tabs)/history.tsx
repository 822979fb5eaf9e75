import type { ReactElement } from "react";
import { TabScreen } from "@/lib/ui";

export default function HistoryRoute(): ReactElement {
  return <TabScreen title="History" />;
}
