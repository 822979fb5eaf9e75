import type { IssuedKeycode } from "@innlatch/contracts";
import { router } from "expo-router";
import { storeIssuedKeycode } from "./issued-code-store";

export function openIssueKeycode(stayId: string): void {
  router.push({ pathname: "/keycodes/new", params: { stayId } });
}

export function openIssuedKeycode(keycode: IssuedKeycode, { shouldReplaceScreen = false } = {}): void {
  storeIssuedKeycode(keycode);
  if (shouldReplaceScreen) {
    router.replace(`/keycodes/${keycode.id}`);
  } else {
    router.push(`/keycodes/${keycode.id}`);
  }
}
