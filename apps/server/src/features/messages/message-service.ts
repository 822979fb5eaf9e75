import type { MessageLog, Page, PageQuery } from "@innlatch/contracts";
import { MESSAGE_CHANNELS, MINUTE_MS, type MessageChannel, type TemplateEvent } from "@innlatch/domain";
import type { Database, Transaction } from "../../database/database";
import { publishEntityChange } from "../../events/property-events";
import { createPage, instantCursorSchema, parseCursor } from "../../http/pagination";
import { enqueueJob } from "../../jobs/job";
import { addMilliseconds } from "../../time/date-arithmetic";
import { formatInstant } from "../../time/hotel-time";
import type { PropertyRow } from "../properties/property-repository";
import { getStayRow, type StayRow } from "../stays/stay-repository";
import { listEventTemplateRows, type TemplateRow } from "../templates/template-repository";
import { getRecipient, MESSAGE_DELIVERY_JOB } from "./message-delivery";
import { insertMessages, listStayMessageRows, type MessageRow } from "./message-repository";

/** Longer than one attempt with the senders' timeouts. */
const KEYCODE_MESSAGE_TIMEOUT_MS = 30_000;
/** Longer than every attempt of MESSAGE_DELIVERY_JOB. */
const QUEUED_MESSAGE_TIMEOUT_MS = 5 * MINUTE_MS;

interface NewMessages {
  event: TemplateEvent;
  channels: readonly MessageChannel[];
  timeoutMs: number;
  keycodeId?: string;
  earlyRequestId?: string;
}

export function isTemplateDeliverable({ enabled, channel }: TemplateRow, stay: StayRow): boolean {
  return enabled && getRecipient(stay, channel) !== null;
}

/** Logs a queued message for each channel that has an enabled template and a recipient. Returns their ids. */
async function logMessages(
  transaction: Transaction,
  stay: StayRow,
  { event, channels, timeoutMs, ...references }: NewMessages,
): Promise<string[]> {
  const templates = await listEventTemplateRows(transaction, stay.propertyId, event);
  const messages = templates
    .filter((template) => channels.includes(template.channel) && isTemplateDeliverable(template, stay))
    .map(({ id, channel }) => ({
      ...references,
      propertyId: stay.propertyId,
      stayId: stay.id,
      templateId: id,
      channel,
      recipient: getRecipient(stay, channel),
      expiresAt: addMilliseconds(new Date(), timeoutMs),
    }));
  if (messages.length === 0) {
    return [];
  }
  const rows = await insertMessages(transaction, messages);
  await publishEntityChange(transaction, stay.propertyId, ["messages"]);
  return rows.map((row) => row.id);
}

/** The caller passes the keycode to sendKeycodeMessages after the commit. */
export async function logKeycodeMessages(
  transaction: Transaction,
  stay: StayRow,
  options: { keycodeId: string; channels: readonly MessageChannel[] },
): Promise<void> {
  await logMessages(transaction, stay, { ...options, event: "keycode_issued", timeoutMs: KEYCODE_MESSAGE_TIMEOUT_MS });
}

/** Sends the event's templates through the job queue, by default on every channel. Returns the message ids. */
export async function queueStayMessages(
  transaction: Transaction,
  stay: StayRow,
  options: { event: Exclude<TemplateEvent, "keycode_issued">; channels?: MessageChannel[]; earlyRequestId?: string },
): Promise<string[]> {
  const messageIds = await logMessages(transaction, stay, {
    channels: MESSAGE_CHANNELS,
    timeoutMs: QUEUED_MESSAGE_TIMEOUT_MS,
    ...options,
  });
  for (const messageId of messageIds) {
    await enqueueJob(transaction, MESSAGE_DELIVERY_JOB, { messageId });
  }
  return messageIds;
}

export function toMessageLog(row: MessageRow, timeZone: string): MessageLog {
  return { ...row, to: row.recipient, at: formatInstant(row.at, timeZone) };
}

export async function listStayMessages(
  database: Database,
  property: PropertyRow,
  { stayId, cursor, limit }: PageQuery & { stayId: string },
): Promise<Page<MessageLog>> {
  const stay = await getStayRow(database, property.id, stayId);
  const rows = await listStayMessageRows(database, stay.id, {
    cursor: parseCursor(cursor, instantCursorSchema),
    rowCount: limit + 1,
  });
  return createPage(rows, limit, {
    toItem: (row) => toMessageLog(row, property.timeZone),
    toCursor: (row) => ({ instant: row.at, id: row.id }),
  });
}
