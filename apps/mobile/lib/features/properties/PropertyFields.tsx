import type { CreatePropertyBody } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { FormTextField, SectionHeader, SelectField, Text, TileRow, TimeField } from "@/lib/ui";
import { useCountries, useTimeZones } from "./location-queries";
import { findTimeZone, formatTimeZoneCity, listTimeZoneOptions } from "./time-zone-options";

/** The fields that Create property and Property settings share. Needs a FormProvider. */
export function PropertyFields(): ReactElement {
  const { control } = useFormContext<CreatePropertyBody>();
  const timeZone = useController({ control, name: "timeZone" });
  const country = useController({ control, name: "countryCode" });
  const checkIn = useController({ control, name: "standardCheckIn" });
  const checkOut = useController({ control, name: "checkOut" });
  const timeZonesQuery = useTimeZones();
  const countriesQuery = useCountries();
  const { data: timeZones = [] } = timeZonesQuery;
  const { data: countries = [] } = countriesQuery;

  function selectTimeZone(name: string): void {
    timeZone.field.onChange(name);
    const countryCode = findTimeZone(timeZones, name)?.countryCode;
    if (countries.some(({ code }) => code === countryCode)) {
      country.field.onChange(countryCode);
    }
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Property name"
        kind="name"
        icon="business-outline"
        placeholder="As your guests know it"
      />
      <SelectField
        label="Time zone"
        placeholder={formatTimeZoneCity(timeZone.field.value) || "Choose a time zone"}
        icon="globe-outline"
        options={listTimeZoneOptions(timeZones, timeZone.field.value)}
        query={timeZonesQuery}
        value={timeZone.field.value}
        onChange={selectTimeZone}
        errorMessage={timeZone.fieldState.error?.message}
      />
      <SelectField
        label="Country"
        placeholder="Choose a country"
        icon="flag-outline"
        options={countries.map(({ code, name, callingCode }) => ({ value: code, label: `${name} (+${callingCode})` }))}
        query={countriesQuery}
        value={country.field.value}
        onChange={country.field.onChange}
        errorMessage={country.fieldState.error?.message}
      />
      <Text variant="caption" color="muted">
        Phone numbers from this country can be typed without their country code.
      </Text>
      <SectionHeader variant="overline" title="Standard times" />
      <TileRow>
        <TimeField label="Check-in from" value={checkIn.field.value} onChange={checkIn.field.onChange} />
        <TimeField label="Check-out by" value={checkOut.field.value} onChange={checkOut.field.onChange} />
      </TileRow>
    </>
  );
}
