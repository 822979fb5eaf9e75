import type { CreatePropertyBody, Property } from "@innlatch/contracts";
import { isSupportedCountry } from "libphonenumber-js";
import { IANAZone } from "luxon";
import type { Database } from "../../database/database";
import { publishEntityChange } from "../../events/property-events";
import { ForbiddenError, ValidationError } from "../../http/errors";
import { formatInstant, formatOptionalInstant, toHotelTime } from "../../time/hotel-time";
import { getAccount } from "../auth/authentication";
import { insertMember } from "../auth/user-repository";
import { findGatewayByProperty } from "../gateways/gateway-repository";
import { recordOperation } from "../operations/record-operation";
import { insertDefaultTemplates } from "../templates/template-repository";
import { insertProperty, type PropertyRow } from "./property-repository";

export async function getProperty(database: Database, property: PropertyRow): Promise<Property> {
  const gateway = await findGatewayByProperty(database, property.id);
  return {
    ...property,
    utcOffsetMinutes: toHotelTime(new Date(), property.timeZone).offset,
    gatewayId: gateway?.id ?? null,
    isGatewayConnected: gateway !== undefined && gateway.connectionId !== null,
    gatewayLastSeenAt: formatOptionalInstant(gateway?.lastSeenAt ?? null, property.timeZone),
    createdAt: formatInstant(property.createdAt, property.timeZone),
  };
}

function validateLocation({
  timeZone,
  countryCode = null,
}: Pick<CreatePropertyBody, "timeZone" | "countryCode">): void {
  if (!IANAZone.isValidZone(timeZone)) {
    throw new ValidationError(`timeZone (${timeZone}) is not an IANA time zone`, {
      timeZone: "Choose a time zone from the list.",
    });
  }
  if (countryCode !== null && !isSupportedCountry(countryCode)) {
    throw new ValidationError(`countryCode (${countryCode}) is not an ISO 3166-1 alpha-2 code`, {
      countryCode: "Choose a country from the list.",
    });
  }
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
    await recordOperation(transaction, { ...member, type: "member" }, { action: "property_create" });
    await publishEntityChange(transaction, property.id, ["property"]);
    return getProperty(transaction, property);
  });
}
