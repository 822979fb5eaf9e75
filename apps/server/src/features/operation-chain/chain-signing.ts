import type { Transaction } from "../../database/database";
import { runPropertyStep } from "../../jobs/periodic-task";
import type { ServerContext } from "../../server-context";
import {
  appendChainEntries,
  CHAIN_BATCH_SIZE,
  findChainHead,
  findNewestChainEntry,
  listPropertyIdsWithUnsignedOperations,
  listUnsignedOperations,
  lockChain,
} from "./chain-repository";
import { ChainSigner, type ChainEntry, type ChainLink } from "./chain-signature";

/** Keeps one property's backlog from delaying the other properties or a shutdown. */
const MAX_BATCH_COUNT_PER_RUN = 20;

/** Takes the chain's lock and returns where the chain must end. */
export async function lockChainEnd(
  transaction: Transaction,
  signer: ChainSigner,
  propertyId: string,
): Promise<ChainLink> {
  await lockChain(transaction, propertyId);
  const head = await findChainHead(transaction, propertyId);
  return signer.resolveChainEnd(head, await findNewestChainEntry(transaction, propertyId));
}

/** Returns the number of signed operations. */
async function signBatch(transaction: Transaction, signer: ChainSigner, propertyId: string): Promise<number> {
  const chainEnd = await lockChainEnd(transaction, signer, propertyId);
  const entries: ChainEntry[] = [];
  for (const operation of await listUnsignedOperations(transaction, propertyId)) {
    entries.push(signer.createEntry(entries.at(-1) ?? chainEnd, operation));
  }
  const newestEntry = entries.at(-1);
  if (newestEntry !== undefined) {
    await appendChainEntries(transaction, propertyId, entries, signer.createHead(newestEntry));
  }
  return entries.length;
}

/** Signs the property's queue until it is empty or `maxBatchCount` batches are signed. */
export async function signPropertyOperations(
  { database, settings }: ServerContext,
  propertyId: string,
  maxBatchCount = Infinity,
): Promise<void> {
  const signer = new ChainSigner(settings.secrets.history, propertyId);
  for (let batchIndex = 0; batchIndex < maxBatchCount; batchIndex += 1) {
    const signedCount = await database
      .transaction()
      .execute((transaction) => signBatch(transaction, signer, propertyId));
    if (signedCount < CHAIN_BATCH_SIZE) {
      return;
    }
  }
}

export async function signFinishedOperations(context: ServerContext): Promise<void> {
  for (const propertyId of await listPropertyIdsWithUnsignedOperations(context.database)) {
    await runPropertyStep(context, propertyId, () =>
      signPropertyOperations(context, propertyId, MAX_BATCH_COUNT_PER_RUN),
    );
  }
}
