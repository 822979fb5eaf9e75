import {
  ENTITY_NAMES,
  updatePropertyBodySchema,
  type CreatePropertyBody,
  type Property,
  type UpdatePropertyBody,
} from "@innlatch/contracts";
import type { Database } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import { ForbiddenError, ValidationError } from "../../http/errors";
import { formatInstant, formatOptionalInstant, toHotelTime } from "../../time/hotel-time";
import { createMemberActor, type Member } from "../auth/actor";
import { getAccount } from "../auth/authentication";
import { getLastErasureTime } from "../data-deletion/erasure-repository";
import { findGatewayByProperty } from "../gateways/gateway-repository";
import { isGatewayConnected } from "../gateways/gateway-status";
import { insertMember } from "../members/member-repository";
import { recordOperation } from "../operations/record-operation";
import { formatPhoneNumber, normalizePhoneNumber } from "../stays/phone-numbers";
import { insertDefaultTemplates } from "../templates/template-repository";
import { validateLocation } from "./locations";
import {
  getPropertyRow,
  insertProperty,
  listUserPropertyRows,
  updatePropertyRow,
  type PropertyRow,
} from "./property-repository";

export async function getProperty(database: Database, property: PropertyRow): Promise<Property> {
  const gateway = await findGatewayByProperty(database, property.id);
  return {
    ...property,
    utcOffsetMinutes: toHotelTime(new Date(), property.timeZone).offset,
    formattedFrontDeskPhone: formatPhoneNumber(property.frontDeskPhone),
    gatewayId: gateway?.id ?? null,
    isGatewayConnected: isGatewayConnected(gateway),
    gatewayLastSeenAt: formatOptionalInstant(gateway?.lastSeenAt ?? null, property.timeZone),
    lastErasedAt: formatOptionalInstant(await getLastErasureTime(database, property.id), property.timeZone),
    createdAt: formatInstant(property.createdAt, property.timeZone),
  };
}

export async function listUserProperties(database: Database, userId: string): Promise<Property[]> {
  const rows = await listUserPropertyRows(database, userId);
  return Promise.all(rows.map((row) => getProperty(database, row)));
}

export async function createProperty(database: Database, userId: string, body: CreatePropertyBody): Promise<Property> {
  const { user } = await getAccount(database, userId);
  if (!user.canCreateProperty) {
    throw new ForbiddenError(`User ${userId} is not an admin of any property`);
  }
  validateLocation(body);

  return database.transaction().execute(async (transaction) => {
    const property = await insertProperty(transaction, body);
    const member = await insertMember(transaction, {
      propertyId: property.id,
      userId,
      role: "admin",
      name: user.name,
      joinedAt: new Date(),
    });
    await insertDefaultTemplates(transaction, property.id);
    await recordOperation(transaction, createMemberActor(member), { action: "property_create" });
    await publishEntityChange(transaction, property.id, ["property"]);
    return getProperty(transaction, property);
  });
}

function validateGuestTemperatureRange({ guestMinTemperatureC, guestMaxTemperatureC }: PropertyRow): void {
  if (guestMinTemperatureC > guestMaxTemperatureC) {
    throw new ValidationError(
      `guestMinTemperatureC (${guestMinTemperatureC}) must not exceed guestMaxTemperatureC (${guestMaxTemperatureC})`,
      { guestMinTemperatureC: "The lowest temperature can't be above the highest." },
    );
  }
}

/** A national number is read with the `countryCode` that the property has after the update. */
function parseFrontDeskPhone(property: PropertyRow, body: UpdatePropertyBody): string | null {
  const { frontDeskPhone, countryCode = property.countryCode } = body;
  if (frontDeskPhone === undefined) {
    return property.frontDeskPhone;
  }
  return frontDeskPhone ? normalizePhoneNumber(frontDeskPhone, countryCode, "frontDeskPhone") : null;
}

/** Existing stays and keycodes keep their instants, also when the time zone changes. */
export function updateProperty(database: Database, admin: Member, body: UpdatePropertyBody): Promise<Property> {
  validateLocation(body);
  return runPropertyTransaction(database, admin.propertyId, async (transaction) => {
    const property = await getPropertyRow(transaction, admin.propertyId);
    const changes = { ...body, frontDeskPhone: parseFrontDeskPhone(property, body) };
    const changedFields = updatePropertyBodySchema
      .keyof()
      .options.filter((field) => changes[field] !== undefined && changes[field] !== property[field]);
    if (changedFields.length === 0) {
      return getProperty(transaction, property);
    }
    validateGuestTemperatureRange({ ...property, ...changes });

    const updatedProperty = await updatePropertyRow(transaction, property.id, changes);
    await recordOperation(transaction, admin, { action: "property_update", params: { changedFields } });
    // Every response can depend on the settings, since each instant carries the time zone's offset.
    await publishEntityChange(transaction, property.id, [...ENTITY_NAMES]);
    return getProperty(transaction, updatedProperty);
  });
}
