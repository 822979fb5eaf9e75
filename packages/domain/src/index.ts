export * from "./access";
export * from "./commands";
export * from "./devices";
export * from "./keycodes";
export * from "./spaces";
export * from "./stays";
export * from "./templates";
export * from "./thresholds";
