import type { Readable } from "node:stream";
import { getResponseData } from "./api-client";
import type { ClientOwner } from "./queries";

export interface TestStream {
  /** Every event received so far. */
  events: { type: string; data: unknown }[];
  readonly isClosed: boolean;
  close(): void;
}

const EVENT_PATTERN = /^event: (?<type>.+)\ndata: (?<data>.*)$/;

/** Opens GET /operations/stream. `onEvent` is called as each event arrives. */
export async function openTestStream(
  { client }: ClientOwner,
  onEvent?: (event: TestStream["events"][number]) => void,
): Promise<TestStream> {
  const body = await getResponseData(client.get<Readable>("/operations/stream", { responseType: "stream" }));
  const events: TestStream["events"] = [];
  let unparsedText = "";
  body.setEncoding("utf8").on("data", (text: string) => {
    const blocks = (unparsedText + text).split("\n\n");
    unparsedText = blocks.pop() ?? "";
    for (const block of blocks) {
      const { type = "", data = "null" } = EVENT_PATTERN.exec(block)?.groups ?? {};
      const event = { type, data: JSON.parse(data) as unknown };
      events.push(event);
      onEvent?.(event);
    }
  });
  return {
    events,
    get isClosed() {
      return body.destroyed;
    },
    close: () => body.destroy(),
  };
}
