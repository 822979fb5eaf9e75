const OUTPUT_LINE_PATTERN = /Got message \d+: <([^\n]*)>\n/g;
const PART_PATTERN = /^(?<from>.+?) (?<to>\+?\d+) (?<format>text|ucs-2|udh (?<header>\S+) data) (?<data>[^\n]*)$/;

export interface ReceivedSms {
  from: string;
  to: string;
  body: string;
  encoding: "gsm" | "ucs2";
  partCount: number;
}

interface SmsParts {
  from: string;
  to: string;
  format: string;
  parts: Buffer[];
}

function decodeUrlBytes(text: string): Buffer {
  const latin1Text = text
    .replaceAll("+", " ")
    .replaceAll(/%([0-9A-F]{2})/gi, (_match, hex: string) => String.fromCharCode(Number.parseInt(hex, 16)));
  return Buffer.from(latin1Text, "latin1");
}

/** fakesmsc prints GSM text as UTF-8 and omits a concatenated message's coding. Only UCS-2 has zero bytes. */
function joinParts({ from, to, format, parts }: SmsParts): ReceivedSms {
  const bytes = Buffer.concat(parts);
  const partCount = format === "text" ? 1 : parts.length;
  if (format === "ucs-2" || bytes.includes(0)) {
    return { from, to, body: bytes.swap16().toString("utf16le"), encoding: "ucs2", partCount };
  }
  return { from, to, body: bytes.toString(), encoding: "gsm", partCount };
}

/** Reassembles the messages that fakesmsc has printed, as a phone would. */
export function parseFakesmscOutput(output: string): ReceivedSms[] {
  const messages = new Map<string, SmsParts>();
  let lastMessage: SmsParts | undefined;

  for (const { 1: line = "", index } of output.matchAll(OUTPUT_LINE_PATTERN)) {
    const fields = PART_PATTERN.exec(line)?.groups;
    if (!fields) {
      // fakesmsc prints each further line of an unconcatenated GSM message as a message of its own.
      lastMessage?.parts.push(Buffer.from(`\n${line}`));
      continue;
    }

    const { from = "", to = "", format = "", header = "", data = "" } = fields;
    // A concatenation header ends with the message's reference, the part count and the part number.
    const [reference, , partNumber = 1] = decodeUrlBytes(header).subarray(-3);
    const key = reference === undefined ? `offset ${index}` : `${to} ${reference}`;
    lastMessage = messages.get(key) ?? { from, to, format, parts: [] };
    lastMessage.parts.splice(partNumber - 1, 0, format === "text" ? Buffer.from(data) : decodeUrlBytes(data));
    messages.set(key, lastMessage);
  }
  return [...messages.values()].map(joinParts);
}
