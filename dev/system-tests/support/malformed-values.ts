import { createHash } from "node:crypto";
import fc from "fast-check";

/** Each `targetName` gets its own sequence. FUZZ_SEED selects other sequences, and FUZZ_SCALE multiplies `runCount`. */
export function getFuzzParameters(runCount: number, targetName: string): fc.Parameters<unknown> {
  const digest = createHash("sha256")
    .update(`${process.env.FUZZ_SEED ?? "1"} ${targetName}`)
    .digest();
  return { seed: digest.readInt32BE(), numRuns: runCount * Number(process.env.FUZZ_SCALE ?? 1), endOnFailure: true };
}

const BOUNDARY_NUMBERS = [0, -1, 0.5, 65_536, 2 ** 31, Number.MAX_SAFE_INTEGER, 2 ** 63, 1e308, -1e308, 5e-324];

const BOUNDARY_INSTANTS = [
  "0000-01-01",
  "9999-12-31",
  "2027-02-30",
  "2027-02-30T10:00",
  "2027-03-28T01:30",
  "2027-06-10T24:00",
  "2027-06-10T23:59:60Z",
  "1900-01-01T00:00:00Z",
  "2000-01-01T00:00+14:59",
  "2999-12-31T23:59:59.999999999Z",
];

const BOUNDARY_TEXTS = [
  ...["", " ", "\0", "a\0b", "\ud800", "\u202e", "a\r\nb", "\\", "%", "_", "'", '"', "{code}", "<b>", "=1+1"],
  ...["__proto__", "constructor", "null", "NaN", "1e999", "9".repeat(19), "1-99999999", "x".repeat(3000)],
  "00000000-0000-0000-0000-000000000000",
];

/** Mostly values that parsers and PostgreSQL's types reject, and some arbitrary JSON. */
export const malformedValueArbitrary: fc.Arbitrary<unknown> = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...BOUNDARY_TEXTS) },
  { weight: 2, arbitrary: fc.constantFrom(...BOUNDARY_INSTANTS) },
  { weight: 2, arbitrary: fc.constantFrom(...BOUNDARY_NUMBERS) },
  { weight: 1, arbitrary: fc.constantFrom(undefined, null, true, [], {}, [null], { toString: 1, valueOf: 1 }) },
  { weight: 1, arbitrary: fc.string({ unit: "binary" }) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);

/** Copies of `sample` in which the whole value, or one value at any depth, is replaced by a malformed one. */
export function createMutationArbitrary(sample: unknown): fc.Arbitrary<unknown> {
  if (typeof sample !== "object" || sample === null) {
    return malformedValueArbitrary;
  }
  const mutations = Object.entries(sample).map(([key, value]) => ({
    weight: typeof value === "object" && value !== null ? 6 : 2,
    arbitrary: createMutationArbitrary(value).map((mutation) =>
      Object.assign(structuredClone(sample), { [key]: mutation }),
    ),
  }));
  return fc.oneof(...mutations, { weight: 1, arbitrary: malformedValueArbitrary });
}
