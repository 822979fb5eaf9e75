import type { Keycode, KeycodeOptions } from "@innlatch/contracts";
import { defineAllItemsQuery, defineQuery, type QueryDefinition, type QueryDependency } from "@/lib/api";

/** What issuing, resending or revoking a keycode can alter. */
export const KEYCODE_WRITE_DEPENDENCIES: readonly QueryDependency[] = ["keycodes", "messages", "operations"];

const KEYCODE_DEPENDENCIES: readonly QueryDependency[] = ["keycodes", "device_connections", "members"];

/** Newest first. */
export function defineKeycodesQuery(stayId: string): QueryDefinition<Keycode[]> {
  return defineAllItemsQuery({ path: "/keycodes", params: { stayId }, dependsOn: KEYCODE_DEPENDENCIES });
}

export function defineKeycodeQuery(keycodeId: string): QueryDefinition<Keycode> {
  return defineQuery({ path: `/keycodes/${keycodeId}`, dependsOn: KEYCODE_DEPENDENCIES });
}

export function defineKeycodeOptionsQuery(stayId: string): QueryDefinition<KeycodeOptions> {
  return defineQuery({
    path: `/stays/${stayId}/keycode-options`,
    dependsOn: ["stays", "keycodes", "grants", "spaces", "device_connections", "templates", "property"],
    isPersisted: false,
  });
}

export function findKeycode(keycodes: readonly Keycode[] | undefined, keycodeId: string | null): Keycode | null {
  return keycodes?.find(({ id }) => id === keycodeId) ?? null;
}
