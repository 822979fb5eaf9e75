import { matchesName, matchesSearch } from "./search-text";

it.each(["o’brien", "O'Brien", "obrien", "sean"])("matches Seán O'Brien for the search %s", (search) => {
  expect(matchesSearch("Seán O'Brien", search)).toBe(true);
});

it.each([
  ["Anne-Marie", "annemarie"],
  ["Anne–Marie", "anne marie"],
  ["Anne Marie", "anne-marie"],
])("matches %s for the search %s", (text, search) => {
  expect(matchesSearch(text, search)).toBe(true);
});

it("requires every word of the search", () => {
  expect(matchesSearch("Seán O'Brien", "sean murphy")).toBe(false);
});

it.each([
  [" hotel  d’or ", true],
  ["Hôtel d'Or Annex", false],
  ["Hôtel", false],
  ["", false],
])("matchesName compares %j with Hôtel d'Or as %s", (text, expected) => {
  expect(matchesName(text, "Hôtel d'Or")).toBe(expected);
});
