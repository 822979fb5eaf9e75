import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from "react";
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DURATION_MS, MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from "@/lib/theme";
import { Text } from "../content/Text";
import { Toast } from "../feedback/Toast";
import { SHEET_EXIT_MS, SheetDepthContext, useIsSheetPresented } from "./sheet-queue";

const DISMISS_DRAG_DISTANCE = 80;
const HANDLE_SIZE = { width: 38, height: 5 };
/** The backdrop above a full-height sheet: a touch target that also clears the screen's title. */
const MIN_BACKDROP_HEIGHT = MIN_TOUCH_SIZE + SPACING.sm;
/** The height that the backdrop, a title, a field with its error and two buttons need at the default text size. */
const MIN_REGULAR_HEIGHT = 420;

/** True when the keyboard or large text leaves a sheet too little height for a fixed footer. */
export const ShortSheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  /** Called for the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  title: string;
}

interface SheetFrameProps extends SheetProps {
  /** Mounted anew each time the sheet opens. */
  children: ReactNode;
  /** Fills the screen's height, for a list that scrolls itself. */
  isTall?: boolean;
}

function SheetModal(props: SheetFrameProps): ReactElement {
  const { isOpen, onClose } = props;
  // The exit animation shows the last open content, so a caller may clear its state as it closes the sheet.
  const [openProps, setOpenProps] = useState(props);
  if (isOpen && openProps !== props) {
    setOpenProps(props);
  }
  const { title, children, isTall } = openProps;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const depth = use(SheetDepthContext);
  const { fontScale } = useWindowDimensions();
  const [isShort, setIsShort] = useState(false);
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    Keyboard.dismiss();
    const duration = isOpen ? DURATION_MS.normal : SHEET_EXIT_MS;
    progress.set(withTiming(isOpen ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [isOpen, progress]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const translationStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - progress.get()) * 100}%` }, { translateY: dragDistance.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragDistance.set(withTiming(0, { duration: DURATION_MS.slow }));
      if (translationY > DISMISS_DRAG_DISTANCE) {
        onClose();
      }
    });

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setIsShort(nativeEvent.layout.height / fontScale < MIN_REGULAR_HEIGHT);
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <SheetDepthContext value={depth + 1}>
        <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onClose}>
          <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]} />
          <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
            <View style={styles.fill} onLayout={handleLayout}>
              <View
                style={[styles.dismissArea, !isTall && styles.fill, { minHeight: insets.top + MIN_BACKDROP_HEIGHT }]}
              >
                <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={StyleSheet.absoluteFill} />
                {!isTall && <Toast topInset={insets.top} />}
              </View>
              <Animated.View
                style={[
                  styles.sheet,
                  isTall && styles.fill,
                  { backgroundColor: colors.surface, paddingBottom: insets.bottom },
                  translationStyle,
                ]}
              >
                <GestureDetector gesture={dragGesture}>
                  <View collapsable={false} style={styles.header}>
                    <View style={[styles.handle, { backgroundColor: colors.outline }]} />
                    <Text role="heading" variant="subtitle">
                      {title}
                    </Text>
                  </View>
                </GestureDetector>
                <ShortSheetContext value={isShort}>{children}</ShortSheetContext>
              </Animated.View>
            </View>
          </KeyboardAvoidingView>
          {/* Blocks a second press during the exit animation. */}
          {!isOpen && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        </GestureHandlerRootView>
      </SheetDepthContext>
    </Modal>
  );
}

/** The app's one Modal: backdrop, drag handle, title and keyboard avoidance. Most callers use BottomSheet. */
export function SheetFrame(props: SheetFrameProps): ReactElement | null {
  return useIsSheetPresented(props.isOpen) ? <SheetModal {...props} /> : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Its toast may overlap the sheet.
  dismissArea: { zIndex: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap, paddingBottom: SPACING.sm },
  handle: { ...HANDLE_SIZE, alignSelf: "center", borderRadius: RADIUS.pill },
});
