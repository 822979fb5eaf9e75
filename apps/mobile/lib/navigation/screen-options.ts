import type { NativeStackNavigationOptions } from "expo-router";

/** Screens draw their own headers. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/**
 * A pushed screen that looks modal. On iOS, any screen opened from a native modal would become a page sheet, whose
 * safe areas and keyboard offset differ from the window's.
 */
export const MODAL_OPTIONS: NativeStackNavigationOptions = { animation: "slide_from_bottom", gestureEnabled: false };
