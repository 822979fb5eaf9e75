const WARNING_PREFIX = "Animated: `useNativeDriver` is not supported";

/** react-native-paper always requests the native animation driver. A browser has none, and animates in JavaScript. */
export function suppressNativeDriverWarning(): void {
  const logWarning = console.warn;
  console.warn = (...values: unknown[]) => {
    if (!String(values[0]).startsWith(WARNING_PREFIX)) {
      logWarning(...values);
    }
  };
}
