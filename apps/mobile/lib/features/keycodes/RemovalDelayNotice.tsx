import type { Keycode } from "@innlatch/contracts";
import { formatMaskedKeycode } from "@innlatch/domain";
import type { ReactElement } from "react";
import { useProperty } from "@/lib/session";
import { formatList } from "@/lib/text";
import { InlineNotice } from "@/lib/ui";
import { mayHoldCode } from "./keycode-state";
import { formatLockName } from "./lock-sync-text";

interface RemovalDelayNoticeProps {
  keycode: Keycode;
  /** A resend cannot install its new code on those locks either. */
  hasReplacement?: boolean;
}

/** Warns, before a revocation, of the locks that it cannot reach now. */
export function RemovalDelayNotice({ keycode, hasReplacement = false }: RemovalDelayNoticeProps): ReactElement | null {
  const { isGatewayConnected } = useProperty();
  // The gateway holds a scheduled code, so removing that needs no lock.
  const unreachableLocks = keycode.lockSyncs
    .filter(mayHoldCode)
    .filter(({ status, isDeviceOnline }) => !isGatewayConnected || (!isDeviceOnline && status !== "scheduled"));
  if (unreachableLocks.length === 0) {
    return null;
  }
  const lockSubject = unreachableLocks.length === 1 ? "that lock is" : "those locks are";
  const subject = isGatewayConnected ? lockSubject : "the gateway is";
  const lockNames = formatList(unreachableLocks.map(formatLockName));
  const replacementNote = hasReplacement ? " The new code won't work there before then." : "";
  return (
    <InlineNotice
      tone="warning"
      icon="cloud-offline-outline"
      message={`${formatMaskedKeycode(keycode.last2)} may still open ${lockNames} until ${subject} back online.${replacementNote}`}
    />
  );
}
