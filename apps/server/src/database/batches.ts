import { chunk } from "es-toolkit";

const MAX_ROWS_PER_INSERT = 1000;

/** Keeps each INSERT under PostgreSQL's limit of 65,535 parameters. No rows give no batch. */
export function splitIntoInsertBatches<Row>(rows: readonly Row[]): Row[][] {
  return chunk(rows, MAX_ROWS_PER_INSERT);
}
