import type { Verification } from "@innlatch/contracts";
import type { Tone } from "@/lib/theme";
import { countCalendarDays, formatDayHeading, formatTime } from "@/lib/time";
import type { IconName } from "@/lib/ui";
import { formatRecordCount } from "./operation-text";

/** A result older than this means that nightly runs are being missed. */
const MAX_RESULT_AGE_DAYS = 2;

interface VerificationSummary {
  tone: Tone;
  icon: IconName;
  /** One line, for the top of the list. */
  message: string;
  title: string;
  description: string;
}

/** "today at 03:00" or "on Fri 11 June at 03:00" */
function formatCheckTime(verifiedAt: string, now: string): string {
  const heading = formatDayHeading(verifiedAt, now);
  const day = countCalendarDays(verifiedAt, now) <= 1 ? heading.toLowerCase() : `on ${heading}`;
  return `${day} at ${formatTime(verifiedAt)}`;
}

export function summarizeVerification(verification: Verification, now: string): VerificationSummary {
  const { verifiedAt, violation, checkedCount, invalidCount } = verification;
  if (verifiedAt === null) {
    return {
      tone: "neutral",
      icon: "shield-outline",
      message: "History not verified yet",
      title: "Not verified yet",
      description: "The first check runs tonight.",
    };
  }
  const checkTime = formatCheckTime(verifiedAt, now);
  if (violation === null) {
    const isOutdated = countCalendarDays(verifiedAt, now) > MAX_RESULT_AGE_DAYS;
    return {
      tone: isOutdated ? "warning" : "success",
      icon: "shield-checkmark",
      message: `History ${isOutdated ? "last verified" : "verified"} ${checkTime}`,
      title: "History verified",
      description: `Checked ${formatRecordCount(checkedCount)} ${checkTime}. None was altered or removed.`,
    };
  }
  const finding =
    invalidCount === 1 ? `A record was ${violation}` : `${formatRecordCount(invalidCount)} were altered or removed`;
  return {
    tone: "danger",
    icon: "alert-circle",
    message: `Verification failed: ${finding.toLowerCase()}`,
    title: finding,
    description: `The check ${checkTime} found a change that wasn't made through Innlatch. Tell whoever runs your server.`,
  };
}
