import { MAX_TEMPERATURE_C } from "@innlatch/domain";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import { MIN_TOUCH_SIZE, RADIUS, SHADOW, SPACING, useTheme } from "@/lib/theme";
import { createArcPath, DIAL_SIZE, getDialPoint, getDialTemperature, type Point } from "./dial-geometry";

const ARC_PROPS = { fill: "none", strokeWidth: 16, strokeLinecap: "round" } as const;
const KNOB_SIZE = 30;

interface ThermostatDialProps {
  temperatureC: number;
  isDisabled: boolean;
  onChange: (temperatureC: number) => void;
  /** Centred inside the arc. */
  children: ReactNode;
}

/** Only the knob takes the drag, so the rest of the dial scrolls with the screen. */
export function ThermostatDial({ temperatureC, isDisabled, onChange, children }: ThermostatDialProps): ReactElement {
  const { colors } = useTheme();
  const [dragOrigin, setDragOrigin] = useState<Point | null>(null);
  const knobPoint = getDialPoint(temperatureC);
  const arcColor = isDisabled ? colors.disabled : colors.primary;

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!isDisabled)
    .minDistance(0)
    .onBegin(() => setDragOrigin(knobPoint))
    .onUpdate(({ translationX, translationY }) => {
      if (dragOrigin !== null) {
        onChange(getDialTemperature({ x: dragOrigin.x + translationX, y: dragOrigin.y + translationY }));
      }
    })
    .onFinalize(() => setDragOrigin(null));

  return (
    <View style={styles.dial}>
      <Svg aria-hidden width={DIAL_SIZE} height={DIAL_SIZE} style={StyleSheet.absoluteFill}>
        <Path {...ARC_PROPS} d={createArcPath(MAX_TEMPERATURE_C)} stroke={colors.subtleFill} />
        <Path {...ARC_PROPS} d={createArcPath(temperatureC)} stroke={arcColor} />
      </Svg>
      {children}
      <GestureDetector gesture={dragGesture}>
        <View testID="thermostat-knob" style={[styles.knobTarget, { left: knobPoint.x, top: knobPoint.y }]}>
          <View style={[styles.knob, { backgroundColor: colors.surface, borderColor: arcColor }]} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives the arc's open quarter to the controls below.
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: -MIN_TOUCH_SIZE,
  },
  knobTarget: {
    position: "absolute",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: SPACING.xs,
    boxShadow: SHADOW.raised,
  },
});
