import type { Grant, Stay } from "@innlatch/contracts";
import { formatDeviceName } from "@innlatch/domain";
import type { ReactElement } from "react";
import { formatShortDateTime } from "@/lib/time";
import { ListRow, RowGroup } from "@/lib/ui";
import { describeGrants } from "./grant-text";
import { useGrantContext } from "./use-grant-context";

/** The end of a stay's access, and each door that has not confirmed the removal of its code. */
export function EndedAccess({ stay, grants }: { stay: Stay; grants: Grant[] }): ReactElement {
  const context = useGrantContext(stay);
  const unconfirmedGrants = grants.filter((grant) => grant.lockSyncStatus === "removing");
  const isEnding = unconfirmedGrants.length > 0 || stay.keycodeStatus === "removing";
  const cause = stay.status === "cancelled" ? "Cancelled" : "Checked out";

  return (
    <RowGroup>
      <ListRow
        icon="lock-closed-outline"
        tone="neutral"
        title={isEnding ? "Access is ending" : "Access has ended"}
        subtitle={`${cause} ${formatShortDateTime(stay.endedAt ?? stay.checkOutAt, context.now)}`}
      />
      {unconfirmedGrants.map((grant) => {
        const { status, problemTone, details } = describeGrants([grant], context);
        return (
          <ListRow
            key={grant.deviceId}
            icon="sync-outline"
            tone={problemTone}
            title={formatDeviceName({ ...grant, name: grant.deviceName })}
            subtitle={status}
            subtitleColor={problemTone}
            details={details}
          />
        );
      })}
    </RowGroup>
  );
}
