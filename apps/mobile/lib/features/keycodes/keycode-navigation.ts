import { router } from "expo-router";

export function openIssueKeycode(stayId: string): void {
  router.push({ pathname: "/keycodes/new", params: { stayId } });
}
