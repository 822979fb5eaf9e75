import { router, type Href } from "expo-router";
import type { AlertTarget } from "@/lib/platform/push-service";

const OFFLINE_DEVICES_HREF = "/devices?filter=offline";

/** The screen on which staff can resolve the alert. */
export function getAlertHref({ type, deviceId, stayId, affectedCount }: AlertTarget): Href {
  if (type === "gateway_offline") {
    return "/gateway";
  }
  if (type === "early_request" || type === "early_request_room_vacated") {
    return "/early-requests";
  }
  const concernsSeveralStays = affectedCount > 1 && type !== "keycode_suspended";
  if (stayId !== null && !concernsSeveralStays) {
    return `/stays/${stayId}`;
  }
  return deviceId === null ? OFFLINE_DEVICES_HREF : `/devices/${deviceId}`;
}

export function openAlertSubject(target: AlertTarget): void {
  const href = getAlertHref(target);
  // Navigating to a tab from a pushed screen would stack a second set of tabs.
  if (href === OFFLINE_DEVICES_HREF && router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.push(href);
  }
}
