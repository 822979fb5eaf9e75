import {
  formatOperationActor,
  formatOperationError,
  formatOperationReason,
  formatOperationSpace,
  formatOperationTitle,
} from "@innlatch/contracts";
import { formatMaskedKeycode } from "@innlatch/domain";
import { stringify, type Options } from "csv-stringify/sync";
import type { InstantFormatter } from "../../time/instant-formatter";
import type { DescribedOperationRow } from "./operation-repository";

type CellFormatter = (row: DescribedOperationRow, formatInstant: InstantFormatter) => string | null | undefined;

const CELL_FORMATTERS_BY_HEADER: Record<string, CellFormatter> = {
  Time: ({ at }, formatInstant) => formatInstant(at),
  Event: formatOperationTitle,
  User: formatOperationActor,
  Reason: formatOperationReason,
  Result: ({ result }) => result,
  "Cause of failure": formatOperationError,
  "Room or area": formatOperationSpace,
  Device: ({ deviceName }) => deviceName,
  Guest: ({ guestName }) => guestName,
  Keycode: ({ keycodeLast2 }) => keycodeLast2 && formatMaskedKeycode(keycodeLast2),
  From: ({ params }, formatInstant) => params.startsAt && formatInstant(new Date(params.startsAt)),
  Until: ({ params }, formatInstant) => params.endsAt && formatInstant(new Date(params.endsAt)),
  Action: ({ action }) => action,
  Record: ({ id }) => id,
};
const CELL_FORMATTERS = Object.values(CELL_FORMATTERS_BY_HEADER);

// Every value is quoted, because some spreadsheets also split unquoted text at semicolons and tabs.
const CSV_OPTIONS: Options = { quoted: true, escape_formulas: true, record_delimiter: "windows" };

/** Starts with the byte order mark, without which Excel does not read the file as UTF-8. */
export const CSV_HEADER = stringify([Object.keys(CELL_FORMATTERS_BY_HEADER)], { ...CSV_OPTIONS, bom: true });

export function formatCsvRows(rows: readonly DescribedOperationRow[], formatInstant: InstantFormatter): string {
  const records = rows.map((row) => CELL_FORMATTERS.map((formatCell) => formatCell(row, formatInstant)));
  return stringify(records, CSV_OPTIONS);
}
