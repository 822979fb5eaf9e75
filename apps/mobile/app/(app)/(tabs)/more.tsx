import type { ReactElement } from "react";
import { TabScreen } from "@/lib/ui";

export default function MoreRoute(): ReactElement {
  return <TabScreen title="More" />;
}
