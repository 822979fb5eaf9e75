import type { Outage, OutageSummary } from "@innlatch/contracts";
import { countCalendarDays, formatRelativeDateTime, formatTime } from "@/lib/time";

function formatFrequency(count: number): string {
  return ["once", "twice"][count - 1] ?? `${count} times`;
}

export function formatOutageMessage({ gatewayOutageCount, deviceOutageCount }: OutageSummary): string {
  const gatewayClause = `gateway offline ${formatFrequency(gatewayOutageCount)}`;
  const deviceFrequency = formatFrequency(deviceOutageCount);
  if (gatewayOutageCount === 0) {
    return `Possible gaps: a device offline ${deviceFrequency}`;
  }
  return `Possible gaps: ${gatewayClause}${deviceOutageCount > 0 ? ` and a device ${deviceFrequency}` : ""}`;
}

/** "Yesterday, 02:10 – 02:52" or "Today, 09:15 – now" */
export function formatOutageInterval({ startedAt, endedAt }: Outage, now: string): string {
  const start = formatRelativeDateTime(startedAt, now);
  if (endedAt === null) {
    return `${start} – now`;
  }
  const isSameDay = countCalendarDays(startedAt, endedAt) === 0;
  return `${start} – ${isSameDay ? formatTime(endedAt) : formatRelativeDateTime(endedAt, now)}`;
}
