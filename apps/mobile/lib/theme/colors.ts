/** Colours of the gradient cards, which are the same in both themes. */
const HERO_COLORS = {
  onHero: "#ffffff",
  onHeroMuted: "#cdd7f5",
  onHeroDisabled: "#bac6ea",
  heroFill: "rgba(255, 255, 255, 0.16)",
  heroDisabledFill: "rgba(255, 255, 255, 0.08)",
  hero: "#1e40af",
  brass: "#e3c16f",
  transparent: "transparent",
};

export const LIGHT_COLORS = {
  ...HERO_COLORS,
  background: "#f8f6f3",
  surface: "#ffffff",
  raisedSurface: "#ffffff",
  text: "#0f172a",
  muted: "#556578",
  disabled: "#8f9aa9",
  primary: "#1e40af",
  onPrimary: "#ffffff",
  primaryContainer: "#e8ecf8",
  success: "#047857",
  successContainer: "#e3f4ee",
  warning: "#92400e",
  warningContainer: "#fdf0d9",
  danger: "#b91c1c",
  dangerContainer: "#fce8e8",
  neutral: "#475569",
  neutralContainer: "#eceef1",
  divider: "rgba(15, 23, 42, 0.08)",
  subtleFill: "rgba(15, 23, 42, 0.05)",
  outline: "#c3cad5",
  backdrop: "rgba(15, 23, 42, 0.5)",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  ...HERO_COLORS,
  background: "#0b1220",
  surface: "#151f32",
  raisedSurface: "#2c3952",
  text: "#f1f5f9",
  muted: "#9aa8bd",
  disabled: "#66748b",
  primary: "#9db7ff",
  onPrimary: "#0b1220",
  primaryContainer: "#1d2c52",
  success: "#5fd6a9",
  successContainer: "#12352e",
  warning: "#f6c667",
  warningContainer: "#3a2f17",
  danger: "#fca5a5",
  dangerContainer: "#3f1d24",
  neutral: "#b6c2d3",
  neutralContainer: "#232e43",
  divider: "rgba(255, 255, 255, 0.09)",
  subtleFill: "rgba(255, 255, 255, 0.07)",
  outline: "#43516a",
  backdrop: "rgba(0, 0, 0, 0.62)",
};

export const TONES = ["primary", "success", "warning", "danger", "neutral"] as const;
/** A foreground colour that has a matching `${tone}Container` background. */
export type Tone = (typeof TONES)[number];

export const GRADIENTS = {
  hero: ["#1e40af", "#12265f"],
  keycode: ["#14304d", "#0a1a2e"],
  brassGlow: ["rgba(227, 193, 111, 0)", "rgba(227, 193, 111, 0.05)", "rgba(227, 193, 111, 0.22)"],
} as const;
