import type { Space } from "@innlatch/contracts";
import { defineAllItemsQuery, type QueryDefinition } from "@/lib/api";

/** Rooms, then common areas, each in natural name order. */
export function defineSpacesQuery(): QueryDefinition<Space[]> {
  return defineAllItemsQuery({ path: "/spaces", dependsOn: ["spaces", "stays"] });
}
