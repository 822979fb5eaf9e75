export * from "./format-time";
export * from "./hotel-time";
export * from "./use-hotel-now";
