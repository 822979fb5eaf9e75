export * from "./format-count";
export * from "./format-list";
export * from "./search-text";
