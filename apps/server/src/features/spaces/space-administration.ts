import type { CreatedSpace, CreateSpaceBody, Space, UpdateSpaceBody } from "@innlatch/contracts";
import { expandRoomNames, getSpaceNameKey } from "@innlatch/domain";
import type { Database, Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import { ConflictError, ValidationError } from "../../http/errors";
import type { Member } from "../auth/actor";
import { removeDevices } from "../devices/device-administration";
import { listSpaceDeviceRows } from "../devices/device-repository";
import { deleteDeviceGrants } from "../grants/grant-repository";
import { recordOperation, recordOperations } from "../operations/record-operation";
import type { PropertyRow } from "../properties/property-repository";
import { toStayReference } from "../stays/room-occupancy";
import { findOpenStayRow } from "../stays/stay-repository";
import {
  countSpaceKeycodes,
  getSpaceRow,
  insertSpaces,
  listSpaceNameRows,
  updateSpaceRow,
  type SpaceRow,
} from "./space-repository";
import { getSpace } from "./space-service";

const EDITABLE_FIELDS = ["name", "kind", "floor", "capacity", "isDefaultKeycodeSpace"] as const;

function parseSpaceNames({ name, kind }: CreateSpaceBody): string[] {
  if (kind === "common") {
    return [name];
  }
  const { names, problem } = expandRoomNames(name);
  if (names === undefined) {
    throw new ValidationError(`name (${name}) is a descending or oversized range`, { name: problem });
  }
  return names;
}

async function assertNamesAvailable(
  transaction: Transaction,
  propertyId: string,
  names: string[],
  excludedSpaceId: string | null = null,
): Promise<void> {
  const nameKeys = new Set(names.map(getSpaceNameKey));
  const spaces = await listSpaceNameRows(transaction, propertyId);
  const takenNames = spaces
    .filter(({ id, name }) => id !== excludedSpaceId && nameKeys.has(getSpaceNameKey(name)))
    .map(({ name }) => name);
  if (takenNames.length > 0) {
    throw new ConflictError("space_name_taken", `Spaces named ${takenNames.join(", ")} exist`, { names: takenNames });
  }
}

async function assertSpaceUnused(transaction: Transaction, property: PropertyRow, space: SpaceRow): Promise<void> {
  const stay = await findOpenStayRow(transaction, property.id, space.id);
  if (stay !== undefined) {
    throw new ConflictError("space_in_use", `Stay ${stay.id} is ${stay.status} in space ${space.id}`, {
      stay: toStayReference(stay, property.timeZone),
    });
  }
  const keycodeCount = await countSpaceKeycodes(transaction, space);
  if (keycodeCount > 0) {
    throw new ConflictError("space_in_use", `${keycodeCount} active keycodes open space ${space.id}`, { keycodeCount });
  }
}

/** Creates all the rooms of a range, or none. */
export function createSpaces(database: Database, member: Member, body: CreateSpaceBody): Promise<CreatedSpace> {
  const { propertyId } = member;
  const names = parseSpaceNames(body);
  const isDefaultKeycodeSpace = body.kind === "common" && body.isDefaultKeycodeSpace === true;

  return runPropertyTransaction(database, propertyId, async (transaction) => {
    await assertNamesAvailable(transaction, propertyId, names);
    const spaces = names.map((name) => ({ ...body, propertyId, name, isDefaultKeycodeSpace }));
    const spaceIds = await insertSpaces(transaction, spaces);
    const [firstSpaceId] = spaceIds;
    if (firstSpaceId === undefined) {
      throw new Error(`name (${body.name}) expanded to no spaces`);
    }
    await recordOperations(
      transaction,
      member,
      spaceIds.map((spaceId) => ({ action: "space_create", spaceId })),
    );
    await publishEntityChange(transaction, propertyId, ["spaces"]);
    return { ...(await getSpace(transaction, member.property, firstSpaceId)), createdCount: spaceIds.length };
  });
}

export function updateSpace(
  database: Database,
  member: Member,
  spaceId: string,
  body: UpdateSpaceBody,
): Promise<Space> {
  const { propertyId } = member;
  return runPropertyTransaction(database, propertyId, async (transaction) => {
    const space = await getSpaceRow(transaction, propertyId, spaceId);
    const { name, kind, floor, capacity, isDefaultKeycodeSpace } = { ...space, ...body };
    const values = { name, kind, floor, capacity, isDefaultKeycodeSpace: kind === "common" && isDefaultKeycodeSpace };
    const changedFields = EDITABLE_FIELDS.filter((field) => values[field] !== space[field]);

    if (changedFields.includes("name")) {
      await assertNamesAvailable(transaction, propertyId, [name], spaceId);
    }
    if (changedFields.includes("kind")) {
      // Otherwise other guests' keycodes and grants for a common area would apply to a guest room.
      await assertSpaceUnused(transaction, member.property, space);
      const devices = await listSpaceDeviceRows(transaction, propertyId, spaceId);
      await deleteDeviceGrants(
        transaction,
        devices.map((device) => device.id),
      );
    }
    if (changedFields.length > 0) {
      await updateSpaceRow(transaction, spaceId, values);
      await recordOperation(transaction, member, { action: "space_update", params: { changedFields }, spaceId });
      // Every entity that carries the space's name.
      await publishEntityChange(transaction, propertyId, ["spaces", "stays", "devices", "keycodes", "grants"]);
    }
    return getSpace(transaction, member.property, spaceId);
  });
}

/** Soft-deletes the space and its devices. */
export function deleteSpace(database: Database, member: Member, spaceId: string): Promise<Space> {
  return runPropertyTransaction(database, member.propertyId, async (transaction) => {
    const space = await getSpaceRow(transaction, member.propertyId, spaceId);
    await assertSpaceUnused(transaction, member.property, space);

    const devices = await listSpaceDeviceRows(transaction, member.propertyId, spaceId);
    await removeDevices(transaction, member, devices);
    await updateSpaceRow(transaction, spaceId, { deletedAt: new Date() });
    await recordOperation(transaction, member, { action: "space_delete", spaceId });
    await publishEntityChange(transaction, member.propertyId, ["spaces"]);
    return { ...space, currentStay: null };
  });
}
