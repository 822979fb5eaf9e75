import type { z } from "zod";

/** Returns null for invalid input. The parser's error is discarded because it quotes `text`, which can hold a code. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
