/** Each runs when a property opens, so that every tab shows at once and is available offline. */
export const TAB_PREFETCHES: (() => Promise<void>)[] = [
  // One entry for each tab's list.
];
