import { BottomTabBar, type BottomTabBarProps, type BottomTabNavigationOptions } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FONT_FAMILY, SIZE, SPACING, TYPOGRAPHY, useTheme } from "@/lib/theme";
import { Icon, Text, type IconName } from "@/lib/ui";

export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <View role="navigation">
      <BottomTabBar {...props} />
    </View>
  );
}

export function useTabBarOptions(): BottomTabNavigationOptions {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    // The badge has a fixed height, and on Android its text scales by default.
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: "below-icon",
    tabBarStyle: { height: SIZE.tabBar + insets.bottom, paddingHorizontal: SPACING.sm, elevation: 0 },
    tabBarBadgeStyle: {
      end: -SPACING.sm,
      color: colors.onPrimary,
      fontFamily: FONT_FAMILY.bold,
      fontSize: TYPOGRAPHY.tab.fontSize,
    },
  };
}

export function createTabOptions(title: string, icon: IconName, focusedIcon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? focusedIcon : icon} size="tab" color={focused ? "primary" : "muted"} />
    ),
    // Five labels share the screen's width, so they keep their size, as in the system tab bars.
    tabBarLabel: ({ focused }) => (
      <Text
        variant={focused ? "tabStrong" : "tab"}
        color={focused ? "primary" : "muted"}
        allowFontScaling={false}
        style={styles.label}
      >
        {title}
      </Text>
    ),
  };
}

const styles = StyleSheet.create({
  // "Dashboard" needs the tab's padding too on a 320-point screen.
  label: { marginHorizontal: -SPACING.sm },
});
