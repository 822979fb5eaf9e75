import { describe, expect, it } from "vitest";
import { expandRoomNames } from "./room-ranges";

describe("expandRoomNames", () => {
  it.each([
    ["101-103", ["101", "102", "103"]],
    [" 101 – 103 ", ["101", "102", "103"]],
    ["101 to 103", ["101", "102", "103"]],
    ["１０１－１０３", ["101", "102", "103"]],
    ["101〜103", ["101", "102", "103"]],
    ["\u202a101-103\u202c", ["101", "102", "103"]],
    ["101\r\n102\r\n103", ["101", "102", "103"]],
    ["101，102、103", ["101", "102", "103"]],
    ["Cabin\u00a01 - Cabin 2", ["Cabin 1", "Cabin 2"]],
    ["A1, a1", ["A1"]],
    ["08-10", ["08", "09", "10"]],
    ["A1-A3", ["A1", "A2", "A3"]],
    ["Cabin 1-2", ["Cabin 1", "Cabin 2"]],
    ["101-102, 201, 102,", ["101", "102", "201"]],
  ])("expands %j", (text, names) => {
    expect(expandRoomNames(text)).toEqual({ names });
  });

  it.each(["101", "Sea-view suite", "B-12", "2-05", "2 05", "Suite 1, garden side"])("keeps %j as one name", (text) => {
    expect(expandRoomNames(text)).toEqual({ names: [text] });
  });

  it.each([
    ["120-101", "Put the lower number first, like 101–120."],
    ["1-999999", "Add at most 200 rooms at a time."],
    ["1-150, 201-350", "Add at most 200 rooms at a time."],
  ])("rejects %j", (text, problem) => {
    expect(expandRoomNames(text)).toEqual({ problem });
  });
});
