export * from "./appearance-store";
export { GRADIENTS, type ColorName, type Tone } from "./colors";
export { useTheme } from "./theme";
export * from "./tokens";
export * from "./typography";
