import { createContext, use, useEffect, useId } from "react";
import { create } from "zustand";
import { DURATION_MS } from "@/lib/theme";
import { ScreenFocusContext } from "../screens/screen-focus-context";

// iOS ignores a request to present a modal while a sibling modal is presented or being dismissed. Sheets therefore
// queue, and each is presented after the one before it is gone. A sheet rendered inside another is one level deeper
// and is presented on top of it.

export const SHEET_EXIT_MS = DURATION_MS.fast;
/** Time for the native dismissal. Modal's onDismiss is not used, as it fires neither on Android nor on unmount. */
const NATIVE_DISMISS_MS = 100;

interface QueueEntry {
  sheetId: string;
  depth: number;
}

const useSheetQueue = create<{ entries: QueueEntry[] }>(() => ({ entries: [] }));

export const SheetDepthContext = createContext(0);

function replaceEntry(entry: QueueEntry, replacements: QueueEntry[]): void {
  useSheetQueue.setState(({ entries }) => ({
    entries: entries.flatMap((candidate) => (candidate === entry ? replacements : [candidate])),
  }));
}

function releaseEntry(entry: QueueEntry): void {
  const dismissingEntry = { ...entry, sheetId: "" };
  setTimeout(() => {
    replaceEntry(entry, [dismissingEntry]);
    setTimeout(() => replaceEntry(dismissingEntry, []), NATIVE_DISMISS_MS);
  }, SHEET_EXIT_MS);
}

/** Holds an entry in the queue while `isOpen`, so that later sheets, banners and navigation wait for the caller. */
export function useSheetQueueEntry(isOpen: boolean): QueueEntry {
  const sheetId = useId();
  const depth = use(SheetDepthContext);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const entry = { sheetId, depth };
    useSheetQueue.setState(({ entries }) => ({ entries: [...entries, entry] }));
    return () => releaseEntry(entry);
  }, [isOpen, sheetId, depth]);

  return { sheetId, depth };
}

/** Whether the sheet's Modal is mounted: from its turn in the queue until the end of its exit animation. */
export function useIsSheetPresented(isOpen: boolean): boolean {
  // A covered screen is detached from the window, so its Modal would block the queue without appearing.
  const isScreenFocused = use(ScreenFocusContext);
  const { sheetId, depth } = useSheetQueueEntry(isOpen && isScreenFocused);
  return useSheetQueue(({ entries }) => entries.find((entry) => entry.depth === depth)?.sheetId === sheetId);
}

/** Whether a sheet covers the calling screen or sheet. */
export function useIsCoveredBySheet(): boolean {
  const depth = use(SheetDepthContext);
  return useSheetQueue(({ entries }) => entries.some((entry) => entry.depth >= depth));
}

/** Runs `callback` once no sheet is on screen. Close the sheet, then navigate or open a system dialog through this. */
export function runAfterSheetsClose(callback: () => unknown): void {
  if (useSheetQueue.getState().entries.length === 0) {
    callback();
    return;
  }
  const unsubscribe = useSheetQueue.subscribe(({ entries }) => {
    if (entries.length === 0) {
      unsubscribe();
      callback();
    }
  });
}
