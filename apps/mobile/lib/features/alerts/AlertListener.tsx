import type { Alert } from "@innlatch/contracts";
import { useEffect, useState, type ReactElement } from "react";
import { usePlatformServices } from "@/lib/platform/platform-services";
import { useMembership } from "@/lib/session";
import { playHaptic, runAfterSheetsClose, showToast } from "@/lib/ui";
import { useIsCoveredBySheet } from "@/lib/ui/sheets/sheet-queue";
import { openAlertSubject } from "./alert-navigation";
import { AlertBanner } from "./AlertBanner";

const BANNER_DURATION_MS = 6000;

/** Connects the PushService to the signed-in app: a banner for each new alert, and navigation from a notification. */
export function AlertListener(): ReactElement | null {
  const { pushService } = usePlatformServices();
  const { propertyId } = useMembership();
  const [latestAlert, setLatestAlert] = useState<Alert | null>(null);
  const visibleAlert = useIsCoveredBySheet() ? null : latestAlert;

  useEffect(() => {
    pushService.register().catch(() => showToast("Alerts will only arrive while the app is open.", "neutral"));
    return pushService.onAlert(setLatestAlert);
  }, [pushService]);

  useEffect(() => {
    return pushService.onAlertOpen((target) => {
      if (target.propertyId === propertyId) {
        runAfterSheetsClose(() => openAlertSubject(target));
      }
    });
  }, [pushService, propertyId]);

  useEffect(() => {
    if (visibleAlert === null) {
      return undefined;
    }
    playHaptic("failure");
    const timer = setTimeout(() => setLatestAlert(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [visibleAlert]);

  return visibleAlert && <AlertBanner alert={visibleAlert} onClose={() => setLatestAlert(null)} />;
}
