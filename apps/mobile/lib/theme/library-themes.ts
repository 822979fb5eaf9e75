import { DefaultTheme, type Theme as NavigationTheme } from "expo-router";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import type { Theme } from "./theme";
import { FONT_FAMILY, TYPOGRAPHY } from "./typography";

// Each Inter weight is its own font family, so any other fontWeight would be synthesized on top of it.
const BASE_FONTS = configureFonts({ config: { fontFamily: FONT_FAMILY.regular, fontWeight: "400", letterSpacing: 0 } });

const PAPER_FONTS: MD3Theme["fonts"] = {
  ...BASE_FONTS,
  // The calendar sets its days in bodySmall and its month name in titleSmall.
  bodySmall: { ...BASE_FONTS.bodySmall, ...TYPOGRAPHY.label },
  titleSmall: { ...BASE_FONTS.titleSmall, ...TYPOGRAPHY.bodyStrong },
};

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: PAPER_FONTS,
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.neutral,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.neutralContainer,
      onSecondaryContainer: colors.neutral,
      tertiary: colors.success,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.successContainer,
      onTertiaryContainer: colors.success,
      error: colors.danger,
      onError: colors.onPrimary,
      errorContainer: colors.dangerContainer,
      onErrorContainer: colors.danger,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.neutralContainer,
      // The calendar draws month names in this colour at 70% opacity, which the muted colour is too light for.
      onSurfaceVariant: colors.text,
      surfaceDisabled: colors.subtleFill,
      onSurfaceDisabled: colors.disabled,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.primaryContainer,
      outline: colors.outline,
      outlineVariant: colors.divider,
      backdrop: colors.backdrop,
      shadow: baseTheme.colors.shadow,
      scrim: baseTheme.colors.scrim,
      elevation: {
        level0: colors.transparent,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
  };
}
