import type { Readable } from "node:stream";
import { text } from "node:stream/consumers";
import type { AxiosInstance } from "axios";

export interface RouteRequest {
  param?: unknown;
  query?: unknown;
  /** A Buffer is sent unchanged. */
  body?: unknown;
  isForm?: boolean;
  headers?: Record<string, string>;
}

function encodeValue(value: unknown): string {
  const valueText = typeof value === "string" ? value : JSON.stringify(value ?? null);
  // The round trip through UTF-8 replaces lone surrogates, on which encodeURIComponent throws.
  return encodeURIComponent(Buffer.from(valueText).toString());
}

/** An array repeats its field, and an undefined field is omitted. */
function encodeFields(fields: unknown = {}): string {
  if (typeof fields !== "object" || fields === null) {
    return encodeValue(fields);
  }
  return Object.entries<unknown>({ ...fields })
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => `${encodeValue(name)}=${encodeValue(item)}`))
    .join("&");
}

function encodeBody({ body, isForm }: RouteRequest): Buffer | undefined {
  if (body === undefined || Buffer.isBuffer(body)) {
    return body;
  }
  return Buffer.from(isForm ? encodeFields(body) : JSON.stringify(body));
}

/** `routeName` is a key of ROUTE_TABLE. Reads the whole response, unless it is an event stream. */
export async function sendRouteRequest(
  client: AxiosInstance,
  routeName: string,
  request: RouteRequest,
): Promise<{ status: number; text: string }> {
  const [method, pathPattern = ""] = routeName.split(" ");
  const { status, headers, data } = await client.request<Readable>({
    method,
    url: `${pathPattern.replace(/:\w+|\*/, encodeValue(request.param))}?${encodeFields(request.query)}`,
    data: encodeBody(request),
    headers: {
      "Content-Type": request.isForm ? "application/x-www-form-urlencoded" : "application/json",
      ...request.headers,
    },
    responseType: "stream",
  });
  if (String(headers["content-type"]).startsWith("text/event-stream")) {
    data.destroy();
    return { status, text: "" };
  }
  return { status, text: await text(data) };
}
