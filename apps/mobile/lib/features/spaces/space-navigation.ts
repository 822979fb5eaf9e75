import type { SpaceKind } from "@innlatch/domain";
import { router } from "expo-router";

export function openSpace(spaceId: string): void {
  router.push(`/spaces/${spaceId}`);
}

export function openNewSpace(kind: SpaceKind): void {
  router.push(`/spaces/new?kind=${kind}`);
}
