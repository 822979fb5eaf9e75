import { MAX_TEMPERATURE_C, MIN_TEMPERATURE_C } from "@innlatch/domain";

export const DIAL_SIZE = 240;
const CENTER = DIAL_SIZE / 2;
const ARC_RADIUS = 104;
/** Angles are in radians, clockwise from the top. The arc leaves the bottom quarter open. */
const ARC_ANGLE = 1.5 * Math.PI;
const TEMPERATURE_SPAN_C = MAX_TEMPERATURE_C - MIN_TEMPERATURE_C;

export interface Point {
  x: number;
  y: number;
}

export function clampTemperature(temperatureC: number): number {
  return Math.min(MAX_TEMPERATURE_C, Math.max(MIN_TEMPERATURE_C, temperatureC));
}

function getSweptAngle(temperatureC: number): number {
  return (ARC_ANGLE * (clampTemperature(temperatureC) - MIN_TEMPERATURE_C)) / TEMPERATURE_SPAN_C;
}

export function getDialPoint(temperatureC: number): Point {
  const angle = getSweptAngle(temperatureC) - ARC_ANGLE / 2;
  return { x: CENTER + ARC_RADIUS * Math.sin(angle), y: CENTER - ARC_RADIUS * Math.cos(angle) };
}

/** The whole degree in the direction of `point`. */
export function getDialTemperature({ x, y }: Point): number {
  const sweptAngle = Math.atan2(x - CENTER, CENTER - y) + ARC_ANGLE / 2;
  return clampTemperature(Math.round(MIN_TEMPERATURE_C + (TEMPERATURE_SPAN_C * sweptAngle) / ARC_ANGLE));
}

/** The SVG path of the arc from the minimum to `temperatureC`. */
export function createArcPath(temperatureC: number): string {
  const start = getDialPoint(MIN_TEMPERATURE_C);
  const end = getDialPoint(temperatureC);
  const largeArcFlag = getSweptAngle(temperatureC) > Math.PI ? 1 : 0;
  return `M ${start.x} ${start.y} A ${ARC_RADIUS} ${ARC_RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}
