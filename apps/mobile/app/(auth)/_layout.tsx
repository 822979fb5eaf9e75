import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { STACK_OPTIONS } from "@/lib/navigation/screen-options";

export const unstable_settings = { anchor: "sign-in" };

export default function SignedOutLayout(): ReactElement {
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="sign-in" />
    </Stack>
  );
}
