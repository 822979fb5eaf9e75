import { router } from "expo-router";

export function openStay(stayId: string): void {
  router.push(`/stays/${stayId}`);
}

export function openNewStay(): void {
  router.push("/stays/new");
}

export function openChangeStay(stayId: string): void {
  router.push(`/stays/${stayId}/change`);
}
