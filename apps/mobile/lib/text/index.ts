export * from "./format-count";
export * from "./search-text";
