import type { KeycodeLock, KeycodeOptions, KeycodeSpace, Stay } from "@innlatch/contracts";
import {
  computeDeviceAccess,
  formatDeviceName,
  formatRoomName,
  formatSpaceName,
  type DeviceAccessInput,
} from "@innlatch/domain";
import { formatList } from "@/lib/text";
import type { IconName, Notice } from "@/lib/ui";

type AccessStay = DeviceAccessInput["stay"];

export interface SpaceOptions extends Pick<KeycodeOptions, "spaces" | "occupant"> {
  stay: Pick<Stay, "status" | "roomId" | "roomName">;
}

export interface SpaceChoice {
  isSelected: boolean;
  /** Grants decide every lock of the space, so listing it in the keycode makes no difference. */
  isDecidedByGrants: boolean;
}

export interface SpaceNotice extends Notice {
  icon: IconName;
}

function wouldOpenLock(stay: AccessStay, space: KeycodeSpace, lock: KeycodeLock, spaceIds: readonly string[]): boolean {
  const { keycodeIds } = computeDeviceAccess({
    stay,
    device: { type: "lock", spaceId: space.id, spaceKind: space.kind },
    grantAllowed: lock.grantAllowed,
    activeKeycodes: [{ id: "new", spaceIds }],
  });
  return keycodeIds.length > 0;
}

export function getSpaceChoice(stay: AccessStay, space: KeycodeSpace, spaceIds: readonly string[]): SpaceChoice {
  if (space.locks.length === 0) {
    return { isSelected: spaceIds.includes(space.id), isDecidedByGrants: false };
  }
  const opensUnlisted = (lock: KeycodeLock): boolean => wouldOpenLock(stay, space, lock, []);
  const isDecidedByGrants = space.locks.every(
    (lock) => opensUnlisted(lock) === wouldOpenLock(stay, space, lock, [space.id]),
  );
  return {
    isSelected: isDecidedByGrants ? space.locks.some(opensUnlisted) : spaceIds.includes(space.id),
    isDecidedByGrants,
  };
}

/** The room is listed even when a grant denies its door, because allowing it again restores only listing keycodes. */
export function getDefaultSpaceIds({ stay, spaces }: SpaceOptions): string[] {
  return spaces
    .filter(
      (space) => space.id === stay.roomId || space.isDefaultKeycodeSpace || getSpaceChoice(stay, space, []).isSelected,
    )
    .map((space) => space.id);
}

function listLockNames(
  spaces: readonly KeycodeSpace[],
  predicate: (space: KeycodeSpace, lock: KeycodeLock) => boolean,
): string[] {
  return spaces.flatMap((space) =>
    space.locks
      .filter((lock) => predicate(space, lock))
      .map(({ name }) => formatDeviceName({ name, spaceName: space.name, spaceKind: space.kind })),
  );
}

function listGrantNotices({ stay, spaces }: SpaceOptions, spaceIds: readonly string[]): SpaceNotice[] {
  const inHouseStay = { ...stay, status: "in_house" } as const;
  const start = stay.status === "booked" ? " after check-in" : "";
  // On a booked stay, an unlisted space opens neither before nor after check-in, so its denial needs no notice.
  const affectedSpaces = spaces.filter((space) => stay.status === "in_house" || spaceIds.includes(space.id));
  const deniedNames = listLockNames(
    affectedSpaces,
    (space, lock) => !wouldOpenLock(inHouseStay, space, lock, [space.id]),
  );
  const addedNames = listLockNames(spaces, (space, lock) => wouldOpenLock(inHouseStay, space, lock, []));

  const notices: SpaceNotice[] = [];
  if (deniedNames.length > 0) {
    const message = `Won't open ${formatList(deniedNames)}${start}: switched off in this guest's Access.`;
    notices.push({ tone: "warning", icon: "ban", message });
  }
  if (addedNames.length > 0) {
    const message = `Always opens ${formatList(addedNames)}${start}: switched on in this guest's Access.`;
    notices.push({ tone: "primary", icon: "toggle", message });
  }
  return notices;
}

/** Every reason why a keycode for `spaceIds` would open more or fewer doors than it lists. */
export function listSpaceNotices(
  options: SpaceOptions,
  spaceIds: readonly string[],
  { isGatewayConnected }: { isGatewayConnected: boolean },
): SpaceNotice[] {
  const { stay, spaces, occupant } = options;
  const locklessNames = spaces
    .filter(({ id, locks }) => spaceIds.includes(id) && locks.length === 0)
    .map(formatSpaceName);
  const offlineNames = listLockNames(
    spaces,
    (space, lock) => !lock.online && wouldOpenLock(stay, space, lock, spaceIds),
  );

  const notices = listGrantNotices(options, spaceIds);
  if (occupant !== null && spaceIds.includes(stay.roomId)) {
    const message = `${occupant.guestName} is still in ${formatRoomName(stay.roomName)}. This code won't open it until they check out.`;
    notices.push({ tone: "warning", icon: "bed-outline", message });
  }
  if (locklessNames.length > 0) {
    const message = `${formatList(locklessNames)} ${locklessNames.length === 1 ? "has" : "have"} no lock for this code to open.`;
    notices.push({ tone: "warning", icon: "lock-open-outline", message });
  }
  // The outage banner already covers an offline gateway.
  if (offlineNames.length > 0 && isGatewayConnected) {
    const message = `${formatList(offlineNames)} ${offlineNames.length === 1 ? "is" : "are"} offline and will get the code once back online.`;
    notices.push({ tone: "warning", icon: "cloud-offline-outline", message });
  }
  return notices;
}
