import type { OperationFilter } from "@innlatch/contracts";
import { router } from "expo-router";

export type HistoryLink = Pick<OperationFilter, "actorId" | "deviceId" | "spaceId" | "stayId">;

export function openHistory(params: HistoryLink): void {
  router.push({ pathname: "/operations", params });
}
