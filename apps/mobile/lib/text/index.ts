export * from "./format-count";
export * from "./format-list";
export * from "./join-phrases";
export * from "./search-text";
