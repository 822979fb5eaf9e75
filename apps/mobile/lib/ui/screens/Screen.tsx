import { useIsFocused } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE, SPACING, useTheme } from "@/lib/theme";
import { Toast } from "../feedback/Toast";
import { Column } from "../layout/Flex";
import { OutageBanner } from "./OutageBanner";
import { ScreenFocusContext } from "./screen-focus-context";
import { ScreenOverlay } from "./ScreenOverlay";

export interface ScreenProps {
  /** One ScrollContent, QueryList or GroupedList, and any sheets. */
  children?: ReactNode;
  /** A search field, segments or chips that stay under the header. */
  toolbar?: ReactNode;
  /** Buttons that stay above the keyboard and the home indicator. */
  footer?: ReactNode;
}

interface BaseScreenProps extends ScreenProps {
  header?: ReactNode;
  /** The tab bar already covers the bottom safe area. */
  hasTabBar?: boolean;
}

/** The frame of every screen: safe areas, keyboard avoidance, the outage banner and the toast. */
export function Screen({ children, header, toolbar, footer, hasTabBar }: BaseScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const footerColors = { backgroundColor: colors.surface, borderColor: colors.divider };

  return (
    <ScreenFocusContext value={isFocused}>
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        // The keyboard covers the bottom safe area, so that inset is not kept above it.
        keyboardVerticalOffset={-bottomInset}
        style={[styles.fill, { backgroundColor: colors.background, paddingTop: Math.max(insets.top, SPACING.sm) }]}
      >
        <OutageBanner />
        {header}
        {toolbar ? <Column style={styles.toolbar}>{toolbar}</Column> : null}
        <View style={styles.fill}>
          {children}
          {isFocused && <ScreenOverlay />}
          {isFocused && <Toast />}
        </View>
        {footer ? <Column style={[styles.footer, footerColors]}>{footer}</Column> : null}
        <View style={[{ height: bottomInset }, footer ? footerColors : null]} />
      </KeyboardAvoidingView>
    </ScreenFocusContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  footer: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap, borderTopWidth: SIZE.border },
});
