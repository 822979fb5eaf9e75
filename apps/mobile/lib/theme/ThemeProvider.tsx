import Ionicons from "@expo/vector-icons/Ionicons";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useAppearanceStore } from "./appearance-store";
import { createPaperTheme } from "./library-themes";
import { DARK_THEME, LIGHT_THEME, ThemeContext } from "./theme";

/** The Material icon names that the calendar requests, and their Ionicons equivalents. */
const IONICON_BY_PAPER_NAME = new Map<unknown, keyof typeof Ionicons.glyphMap>([
  ["chevron-left", "chevron-back"],
  ["chevron-right", "chevron-forward"],
  ["menu-up", "chevron-up"],
  ["menu-down", "chevron-down"],
]);

function renderPaperIcon({ name, size, color }: { name: unknown; size: number; color?: string }): ReactElement {
  return <Ionicons aria-hidden name={IONICON_BY_PAPER_NAME.get(name)} size={size} color={color} />;
}

const PAPER_SETTINGS = { icon: renderPaperIcon };

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme();
  const preference = useAppearanceStore((state) => state.preference);
  const scheme = preference === "system" ? systemScheme : preference;
  const theme = scheme === "dark" ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
