import type { Alert } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { MenuRow } from "@/lib/ui";
import { ALERT_APPEARANCES } from "./alert-appearance";
import { openAlertSubject } from "./alert-navigation";
import { useAlertText } from "./use-alert-text";

export function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const { title, detail } = useAlertText(alert);
  return (
    <MenuRow
      {...ALERT_APPEARANCES[alert.type]}
      title={title}
      subtitle={detail}
      onPress={() => openAlertSubject(alert)}
    />
  );
}
