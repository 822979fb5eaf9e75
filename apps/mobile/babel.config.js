const PAPER_ICON_MODULES = [
  "@expo/vector-icons/MaterialCommunityIcons",
  "@react-native-vector-icons/material-design-icons",
  "react-native-vector-icons/MaterialCommunityIcons",
];

module.exports = {
  presets: ["babel-preset-expo"],
  overrides: [
    {
      // ThemeProvider gives Paper the app's Ionicons, so its optional 1.3 MB icon font stays out of the bundle.
      test: (filename) => filename?.includes("react-native-paper") ?? false,
      plugins: [["optional-require", { blacklist: PAPER_ICON_MODULES }]],
    },
  ],
};
