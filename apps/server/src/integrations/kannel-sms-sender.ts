import { z } from "zod";
import { DeliveryError } from "./delivery-error";
import type { SmsSender } from "./sms-sender";

const DEFAULT_TIMEOUT_MS = 10_000;
const ACCEPTED_STATUS = 202;
const RETRYABLE_CLIENT_STATUSES = [408, 429];

const CODING = { gsm: "0", ucs2: "2" };
/** The GSM 03.38 default alphabet and its extension table. The backtick is the only printable ASCII that it lacks. */
const GSM_TEXT_PATTERN = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;

/** The fixed replies that are safe to quote. Any other body, such as a proxy's error page, may echo the request URL. */
const KNOWN_REPLY_PATTERN = /^(Authorization failed|Not routable|Temporal failure|Unknown request|Sender missing)/;

const systemErrorSchema = z.object({ cause: z.object({ code: z.string() }) });

interface KannelOptions {
  /** The sendsms endpoint, such as http://127.0.0.1:13013/cgi-bin/sendsms. */
  url: string;
  username: string;
  password: string;
  /** The sender's phone number or alphanumeric name. */
  from: string;
  timeoutMs?: number;
}

/** The original error is not kept as the cause, because it may quote the request URL. */
function createTransportError(error: unknown, timeoutMs: number): DeliveryError {
  if (error instanceof Error && error.name === "TimeoutError") {
    return new DeliveryError("unavailable", `Kannel did not respond within ${timeoutMs} ms`);
  }
  const errorCode = systemErrorSchema.safeParse(error).data?.cause.code ?? "no error code";
  return new DeliveryError("unavailable", `The request to Kannel failed (${errorCode})`);
}

function createResponseError(status: number, reply: string): DeliveryError {
  const isRetryable = status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
  const cause = KNOWN_REPLY_PATTERN.exec(reply)?.[0] ?? `expected ${ACCEPTED_STATUS}`;
  return new DeliveryError(isRetryable ? "unavailable" : "rejected", `Kannel returned HTTP ${status} (${cause})`);
}

async function fetchReply(requestUrl: URL, timeoutMs: number): Promise<{ status: number; reply: string }> {
  try {
    const response = await fetch(requestUrl, { redirect: "manual", signal: AbortSignal.timeout(timeoutMs) });
    return { status: response.status, reply: await response.text() };
  } catch (error) {
    throw createTransportError(error, timeoutMs);
  }
}

/** Sends through Kannel's sendsms interface. The request URL holds the password and the text: never log it. */
export function createKannelSmsSender(options: KannelOptions): SmsSender {
  const { url, username, password, from, timeoutMs = DEFAULT_TIMEOUT_MS } = options;

  return {
    async send(to, body) {
      // Composing accents keeps a decomposed "é" within the GSM alphabet, which fits over twice as much in a part.
      const text = body.normalize("NFC");
      // With GSM coding, Kannel accepts any text and replaces the characters outside the alphabet with "?".
      const coding = GSM_TEXT_PATTERN.test(text) ? CODING.gsm : CODING.ucs2;
      const requestUrl = new URL(url);
      for (const [name, value] of Object.entries({ username, password, from, to, text, coding, charset: "UTF-8" })) {
        requestUrl.searchParams.set(name, value);
      }

      const { status, reply } = await fetchReply(requestUrl, timeoutMs);
      if (status !== ACCEPTED_STATUS) {
        throw createResponseError(status, reply);
      }
    },
  };
}
