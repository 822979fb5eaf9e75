import type { Alert } from "@innlatch/contracts";
import { usePathname } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from "react";
import { usePlatformServices } from "@/lib/platform/platform-services";
import { useMembership } from "@/lib/session";
import { playHaptic, runAfterSheetsClose, ScreenOverlayContext, showToast, useIsCoveredBySheet } from "@/lib/ui";
import { getAlertHref, openAlertSubject } from "./alert-navigation";
import { AlertBanner } from "./AlertBanner";

const BANNER_DURATION_MS = 6000;

/** Connects the PushService to the signed-in app: a banner for each new alert, and navigation from a notification. */
export function AlertProvider({ children }: { children: ReactNode }): ReactElement {
  const { pushService } = usePlatformServices();
  const { propertyId } = useMembership();
  const pathname = usePathname();
  const [latestAlert, setLatestAlert] = useState<Alert | null>(null);
  const visibleAlert = useIsCoveredBySheet() ? null : latestAlert;

  const showAlert = useEffectEvent((alert: Alert) => {
    // The list of requests shows a new one itself, and the user may have just recorded it there.
    const isAlreadyListed = alert.type === "early_request" && getAlertHref(alert) === pathname;
    if (!isAlreadyListed) {
      setLatestAlert(alert);
    }
  });

  useEffect(() => {
    pushService.register().catch(() => showToast("Alerts will only arrive while the app is open.", "neutral"));
    return pushService.onAlert((alert) => showAlert(alert));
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

  const banner = visibleAlert && <AlertBanner alert={visibleAlert} onClose={() => setLatestAlert(null)} />;
  return <ScreenOverlayContext value={banner}>{children}</ScreenOverlayContext>;
}
