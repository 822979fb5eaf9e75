export * from "./format-count";
export * from "./format-list";
export * from "./join-phrases";
export * from "./line-breaks";
export * from "./search-text";
