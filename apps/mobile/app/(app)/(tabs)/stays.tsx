import type { ReactElement } from "react";
import { TabScreen } from "@/lib/ui";

export default function StaysRoute(): ReactElement {
  return <TabScreen title="Stays" />;
}
