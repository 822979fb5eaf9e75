import { use, useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import { Keyboard, ScrollView, TextInput, type HostInstance, type ScrollViewProps } from "react-native";
import { SIZE, SPACING, TYPOGRAPHY } from "@/lib/theme";
import { ScreenFocusContext } from "../screens/screen-focus-context";
import { useIsCoveredBySheet } from "../sheets/sheet-queue";

const SCROLL_EVENT_INTERVAL_MS = 50;
/** Space for the input's label. */
const TOP_CLEARANCE = SPACING.xl;
/** Space for the input's error or hint, and for the button that follows it. */
const BOTTOM_CLEARANCE = SPACING.sm + TYPOGRAPHY.caption.lineHeight + SIZE.button + 2 * SPACING.gap;

/** React Native's type omits the null that it returns when no input has focus. */
function findFocusedInput(): HostInstance | null {
  return TextInput.State.currentlyFocusedInput();
}

/** Scrolls the focused input into view after a KeyboardAvoidingView has made room for the keyboard. */
export function KeyboardAwareScrollView({ onScroll, ...props }: Omit<ScrollViewProps, "onLayout">): ReactElement {
  const isScreenFocused = use(ScreenFocusContext);
  const isCovered = useIsCoveredBySheet();
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function revealFocusedInput(): void {
    const nativeScrollView = scrollViewRef.current?.getNativeScrollRef();
    if (!Keyboard.isVisible() || !isScreenFocused || isCovered || !nativeScrollView) {
      return;
    }
    findFocusedInput()?.measureLayout(nativeScrollView, (_left, top, _width, height) => {
      const offset = Math.min(top + height + BOTTOM_CLEARANCE - viewportRef.current.height, top - TOP_CLEARANCE);
      if (offset > viewportRef.current.offset) {
        scrollViewRef.current?.scrollTo({ y: offset });
      }
    });
  }

  // The viewport shrinks before keyboardDidShow on iOS and after it on Android, so both events reveal the input.
  const handleKeyboardShow = useEffectEvent(revealFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={(event) => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedInput();
      }}
      {...props}
    />
  );
}
