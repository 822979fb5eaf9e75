import type { Country, TimeZone, UpdatePropertyBody } from "@innlatch/contracts";
import { rawTimeZones } from "@vvo/tzdb";
import { sortBy } from "es-toolkit";
import { getCountries, getCountryCallingCode, isSupportedCountry } from "libphonenumber-js";
import { IANAZone } from "luxon";
import { ValidationError } from "../../http/errors";

/** Ordered from west to east. Omits any zone that is newer than the runtime's time zone data. */
export function listTimeZones(): TimeZone[] {
  const timeZones = rawTimeZones
    .filter(({ name }) => IANAZone.create(name).isValid)
    .map(({ name, group, alternativeName, abbreviation, countryCode, countryName, mainCities }) => ({
      name,
      aliases: group,
      commonName: alternativeName,
      abbreviation,
      countryCode,
      countryName,
      mainCities,
      utcOffsetMinutes: IANAZone.create(name).offset(Date.now()),
    }));
  return sortBy(timeZones, ["utcOffsetMinutes", "name"]);
}

/** The countries whose national phone numbers can be parsed, ordered by name. */
export function listCountries(): Country[] {
  const regionNames = new Intl.DisplayNames("en", { type: "region" });
  return getCountries()
    .map((code) => ({ code, name: regionNames.of(code) ?? code, callingCode: getCountryCallingCode(code) }))
    .sort((first, second) => first.name.localeCompare(second.name, "en"));
}

export function validateLocation({ timeZone, countryCode = null }: UpdatePropertyBody): void {
  if (timeZone !== undefined && !IANAZone.isValidZone(timeZone)) {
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
