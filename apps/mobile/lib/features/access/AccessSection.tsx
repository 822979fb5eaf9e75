import type { Grant, Stay } from "@innlatch/contracts";
import { formatRoomName, hasStayEnded } from "@innlatch/domain";
import type { ReactElement } from "react";
import { useApiQuery } from "@/lib/api";
import { getDeviceIcon } from "@/lib/features/devices/device-appearance";
import { openNewDevice } from "@/lib/features/devices/device-navigation";
import { useIsAdmin } from "@/lib/session";
import { EmptyState, InlineNotice, QueryContent, SectionHeader, SkeletonRows } from "@/lib/ui";
import { defineGrantsQuery } from "./access-queries";
import { AmenityRow } from "./AmenityRow";
import { EndedAccess } from "./EndedAccess";
import { GrantGroup } from "./GrantGroup";
import { GrantRow } from "./GrantRow";

function NoGrantsState({ stay }: { stay: Stay }): ReactElement {
  const isAdmin = useIsAdmin();
  const addAction = {
    label: "Add device",
    isWrite: true,
    onPress: () => openNewDevice(stay.roomId),
  };
  return (
    <EmptyState
      icon="toggle-outline"
      title="No devices yet"
      message={`Devices that an admin adds to ${formatRoomName(stay.roomName)} or a common area appear here.`}
      action={isAdmin ? addAction : undefined}
      isCompact
    />
  );
}

function GrantSwitches({ stay, grants }: { stay: Stay; grants: Grant[] }): ReactElement {
  if (grants.length === 0) {
    return <NoGrantsState stay={stay} />;
  }
  const roomGrants = grants.filter((grant) => grant.spaceKind === "room");
  const amenityGrants = grants.filter((grant) => grant.spaceKind === "common");
  const amenityNames = [...new Set(amenityGrants.map((grant) => grant.spaceName))];

  return (
    <>
      {stay.status === "booked" && (
        <InlineNotice
          tone="primary"
          icon="time-outline"
          message="Applies from check-in. Until then, keycodes open only the doors they were issued for."
        />
      )}
      <GrantGroup stay={stay} title={formatRoomName(stay.roomName)} grants={roomGrants}>
        {roomGrants.map((grant) => (
          <GrantRow
            key={grant.deviceId}
            stay={stay}
            grants={[grant]}
            title={grant.deviceName}
            icon={getDeviceIcon(grant.deviceType)}
          />
        ))}
      </GrantGroup>
      <GrantGroup stay={stay} title="Shared amenities" grants={amenityGrants}>
        {amenityNames.map((name) => (
          <AmenityRow
            key={name}
            stay={stay}
            name={name}
            grants={amenityGrants.filter((grant) => grant.spaceName === name)}
          />
        ))}
      </GrantGroup>
    </>
  );
}

export function AccessSection({ stay }: { stay: Stay }): ReactElement {
  const query = useApiQuery(defineGrantsQuery(stay.id));
  const grants = query.data ?? [];
  const hasEnded = hasStayEnded(stay.status);
  const allowedCount = grants.filter((grant) => grant.allowed).length;

  return (
    <>
      <SectionHeader
        title="Access"
        detail={hasEnded || grants.length === 0 ? undefined : `${allowedCount} of ${grants.length} allowed`}
      />
      <QueryContent
        query={query}
        skeleton={<SkeletonRows rowCount={hasEnded ? 1 : 3} hasHeader={!hasEnded} />}
        isCompact
      >
        {() => (hasEnded ? <EndedAccess stay={stay} grants={grants} /> : <GrantSwitches stay={stay} grants={grants} />)}
      </QueryContent>
    </>
  );
}
