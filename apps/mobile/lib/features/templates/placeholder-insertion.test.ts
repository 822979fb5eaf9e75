import { insertPlaceholder } from "./placeholder-insertion";

/** In `markedText`, one "|" is the cursor and two enclose the selection. */
function insertRoom(markedText: string): string {
  const start = markedText.indexOf("|");
  const end = Math.max(start, markedText.lastIndexOf("|") - 1);
  const { text, cursorIndex } = insertPlaceholder(markedText.replaceAll("|", ""), { start, end }, "room");
  return `${text.slice(0, cursorIndex)}|${text.slice(cursorIndex)}`;
}

describe("insertPlaceholder", () => {
  it.each([
    ["inserts into empty text", "|", "{room}|"],
    ["adds no space before punctuation", "Enjoy |.", "Enjoy {room}|."],
    ["adds a space after a word", "Enjoy|", "Enjoy {room}|"],
    ["adds a space before a word", "|is ready", "{room}| is ready"],
    ["adds no space inside parentheses", "Hi (|)", "Hi ({room}|)"],
    ["replaces the selection", "Enjoy |your room|!", "Enjoy {room}|!"],
    ["does not split a placeholder", "{co|de}.", "{code} {room}|."],
    ["replaces a partly selected placeholder", "{co|de} x|.", "{room}|."],
    ["replaces the invalid placeholder at the cursor", "For {roomnu|mber}.", "For {room}|."],
    ["completes a partly typed placeholder", "For {ro|", "For {room}|"],
  ])("%s", (_title, markedText, expected) => {
    expect(insertRoom(markedText)).toBe(expected);
  });
});
