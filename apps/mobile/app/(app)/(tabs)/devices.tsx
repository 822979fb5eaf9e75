import type { ReactElement } from "react";
import { TabScreen } from "@/lib/ui";

export default function DevicesRoute(): ReactElement {
  return <TabScreen title="Devices" />;
}
