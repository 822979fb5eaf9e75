import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { MODAL_OPTIONS, STACK_OPTIONS } from "@/lib/navigation/screen-options";

export const unstable_settings = { anchor: "properties/index" };

export default function NoPropertyLayout(): ReactElement {
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="properties/index" />
      <Stack.Screen name="properties/new" options={MODAL_OPTIONS} />
    </Stack>
  );
}
