import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";
import { selectProperty } from "@/lib/session";

/** Makes Android's back button reopen `propertyId` instead of leaving the app. */
export function useReturnOnBackPress(propertyId: string | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android" || propertyId === undefined) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        selectProperty(propertyId);
        return true;
      });
      return () => subscription.remove();
    }, [propertyId]),
  );
}
