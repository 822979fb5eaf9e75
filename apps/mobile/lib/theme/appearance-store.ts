import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type AppearancePreference = "system" | "light" | "dark";

interface AppearanceState {
  preference: AppearancePreference;
}

export const useAppearanceStore = create<AppearanceState>()(
  persist((): AppearanceState => ({ preference: "system" }), {
    name: "innlatch.appearance",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setAppearancePreference(preference: AppearancePreference): void {
  useAppearanceStore.setState({ preference });
}
