export * from "./format-count";
export * from "./format-list";
export * from "./join-phrases";
export * from "./no-break-spaces";
export * from "./search-text";
