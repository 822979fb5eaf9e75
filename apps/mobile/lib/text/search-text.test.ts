import { matchesSearch } from "./search-text";

it.each(["o’brien", "O'Brien", "obrien", "sean"])("matches Seán O'Brien for the search %s", (search) => {
  expect(matchesSearch("Seán O'Brien", search)).toBe(true);
});

it("requires every word of the search", () => {
  expect(matchesSearch("Seán O'Brien", "sean murphy")).toBe(false);
});
