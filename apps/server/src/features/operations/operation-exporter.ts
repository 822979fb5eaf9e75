import { Readable } from "node:stream";
import type { OperationExportQuery } from "@innlatch/contracts";
import PQueue from "p-queue";
import type { Database } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { HttpError } from "../../http/errors";
import type { Member } from "../auth/actor";
import type { PropertyRow } from "../properties/property-repository";
import {
  countExportRows,
  findBatchEnd,
  selectExportBatch,
  type ExportBatch,
  type ExportSelection,
} from "./export-repository";
import { CSV_HEADER, fetchCsvChunks } from "./operation-csv";
import { resolveOperationFilter } from "./operation-filter";
import type { OperationCriteria, OperationCursor } from "./operation-selection";
import { listOutageRows } from "./outage-repository";
import { recordOperation } from "./record-operation";

export const EXPORT_BATCH_SIZE = 4000;
export const MAX_OPEN_EXPORTS_PER_MEMBER = 3;
/** All exports of a server process share this many database connections. */
const MAX_CONCURRENT_QUERY_COUNT = 3;

/** Streams the history as CSV. Each batch is its own query, so no connection is held while a client reads. */
export class OperationExporter {
  private readonly queryQueue = new PQueue({ concurrency: MAX_CONCURRENT_QUERY_COUNT });
  private readonly openExports = new Set<{ memberId: string }>();

  constructor(private readonly database: Database) {}

  async countRows(property: PropertyRow, query: OperationExportQuery): Promise<number> {
    const selection = await this.resolveSelection(property, query);
    return this.queryQueue.add(() => countExportRows(this.database, selection));
  }

  /** Records the export and returns its text. The caller must read the stream to its end or destroy it. */
  async openExport(member: Member, query: OperationExportQuery): Promise<Readable> {
    const releaseSlot = this.acquireSlot(member.id);
    try {
      const selection = await this.resolveSelection(member.property, query);
      const exportOperationId = await this.recordExport(member, selection.criteria);
      const chunks = this.generateChunks(selection, exportOperationId, member.property.timeZone);
      return Readable.from(chunks).once("close", releaseSlot);
    } catch (error) {
      releaseSlot();
      throw error;
    }
  }

  /** Returns the function that releases the slot. */
  private acquireSlot(memberId: string): () => void {
    const openCount = [...this.openExports].filter((openExport) => openExport.memberId === memberId).length;
    if (openCount >= MAX_OPEN_EXPORTS_PER_MEMBER) {
      throw new HttpError(429, "rate_limited", `Member ${memberId} already has ${openCount} exports in progress`);
    }
    const openExport = { memberId };
    this.openExports.add(openExport);
    return () => this.openExports.delete(openExport);
  }

  private async resolveSelection(
    property: PropertyRow,
    { includeOutages, ...filter }: OperationExportQuery,
  ): Promise<ExportSelection> {
    const criteria = await resolveOperationFilter(this.database, property, filter);
    const outages = includeOutages ? await listOutageRows(this.database, property.id, criteria) : [];
    const outageOperationIds = outages.flatMap((outage) => [outage.startOperationId, outage.endOperationId]);
    return { propertyId: property.id, criteria, additionalIds: outageOperationIds.filter((id) => id !== null) };
  }

  private recordExport(member: Member, { from, to, ...exportFilter }: OperationCriteria): Promise<string> {
    return runPropertyTransaction(this.database, member.propertyId, (transaction) =>
      recordOperation(transaction, member, {
        action: "history_export",
        params: { startsAt: from?.toISOString(), endsAt: to?.toISOString(), exportFilter },
      }),
    );
  }

  /** The next batches after `cursor`: one for each connection, or fewer at the end. */
  private async listBatches(selection: ExportSelection, cursor: OperationCursor | null): Promise<ExportBatch[]> {
    const batches: ExportBatch[] = [];
    let after = cursor;
    do {
      const range = { cursor: after, rowCount: EXPORT_BATCH_SIZE };
      const last = await this.queryQueue.add(() => findBatchEnd(this.database, selection, range));
      batches.push({ after, last });
      after = last;
    } while (after !== null && batches.length < MAX_CONCURRENT_QUERY_COUNT);
    return batches;
  }

  private async *generateChunks(
    selection: ExportSelection,
    exportOperationId: string,
    timeZone: string,
  ): AsyncGenerator<string> {
    const fetchBatch = (batch: ExportBatch): Promise<string[]> => {
      const operations = selectExportBatch(this.database, selection, batch).where("id", "<>", exportOperationId);
      return this.queryQueue.add(() => fetchCsvChunks(this.database, operations, timeZone));
    };

    yield CSV_HEADER;
    let cursor: OperationCursor | null = null;
    do {
      const batches = await this.listBatches(selection, cursor);
      for (const chunks of await Promise.all(batches.map(fetchBatch))) {
        // Removing each chunk lets it be collected before the next batches arrive.
        while (chunks.length > 0) {
          yield* chunks.splice(0, 1);
        }
      }
      cursor = batches.at(-1)?.last ?? null;
    } while (cursor !== null);
  }
}
