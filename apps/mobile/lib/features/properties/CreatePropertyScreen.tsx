import { zodResolver } from "@hookform/resolvers/zod";
import { createPropertyBodySchema, type CreatePropertyBody, type Property, type TimeZone } from "@innlatch/contracts";
import { getCalendars, getLocales } from "expo-localization";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { apiClient, setFormErrors, useApiMutation } from "@/lib/api";
import { goBack } from "@/lib/navigation/go-back";
import { refreshAccount } from "@/lib/session";
import { DetailRow, FormScreen, RowGroup } from "@/lib/ui";
import { useTimeZones } from "./location-queries";
import { PropertyFields } from "./PropertyFields";
import { startRoomsSetup } from "./RoomsSetupRedirect";
import { findTimeZone } from "./time-zone-options";

function getDefaultValues(timeZones: readonly TimeZone[]): CreatePropertyBody {
  const timeZone = getCalendars()[0].timeZone ?? "";
  // The phone's time zone follows its location, whereas its region often follows the language.
  const countryCode = findTimeZone(timeZones, timeZone)?.countryCode ?? getLocales()[0].regionCode;
  return { name: "", timeZone, countryCode, standardCheckIn: "15:00", checkOut: "11:00" };
}

export function CreatePropertyScreen(): ReactElement {
  const { data: timeZones = [] } = useTimeZones();
  const form = useForm({
    resolver: zodResolver(createPropertyBodySchema),
    values: getDefaultValues(timeZones),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const mutation = useApiMutation({
    sendRequest: (body: CreatePropertyBody) => apiClient.post<Property>("/properties", body),
    invalidates: ["members"],
    successMessage: (property) => `${property.name} created`,
    hasInlineError: true,
    onError: (error) => setFormErrors(form, error),
    // The property exists even if the refresh fails, so the form closes rather than invite a duplicate.
    onSuccess: (property) => refreshAccount().then(() => startRoomsSetup(property.id), goBack),
  });

  return (
    <FormScreen
      title="Create property"
      mutation={mutation}
      isDirty={Object.keys(form.formState.dirtyFields).length > 0}
      errorMessage={form.formState.errors.root?.message}
      submit={{ label: "Create property", onPress: form.handleSubmit((body) => mutation.mutate(body)) }}
    >
      <FormProvider {...form}>
        <PropertyFields />
      </FormProvider>
      <RowGroup>
        <DetailRow label="Energy unit" value="Always kWh" />
      </RowGroup>
    </FormScreen>
  );
}
