import type { NativeStackNavigationOptions } from "expo-router";

/** Screens draw their own headers. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/**
 * A pushed screen that looks modal. On iOS, a native modal would hide the alert banner, and any screen opened from it
 * would become a page sheet, whose safe areas and keyboard offset differ from the window's.
 */
export const MODAL_OPTIONS: NativeStackNavigationOptions = { animation: "slide_from_bottom", gestureEnabled: false };
