import { zodResolver } from "@hookform/resolvers/zod";
import { ENTITY_NAMES, type UpdatePropertyBody } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { apiClient, setFormErrors, useApiMutation } from "@/lib/api";
import { goBack } from "@/lib/navigation/go-back";
import { useProperty } from "@/lib/session";
import { FormScreen, InlineNotice } from "@/lib/ui";
import { DeletePropertySection } from "./DeletePropertySection";
import { propertyFormSchema, toPropertyFormValues } from "./property-form";
import { PropertyFields } from "./PropertyFields";
import { PropertyRuleFields } from "./PropertyRuleFields";

const TIME_ZONE_WARNING =
  "Existing stays and keycodes won't move, so their times will read differently in the new zone.";

export function PropertySettingsScreen(): ReactElement {
  const property = useProperty();
  const form = useForm({
    resolver: zodResolver(propertyFormSchema),
    // Another admin's change appears in the fields that have not been edited here.
    values: toPropertyFormValues(property),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { dirtyFields, errors } = form.formState;
  const isDirty = Object.keys(dirtyFields).length > 0;
  const mutation = useApiMutation({
    sendRequest: (body: UpdatePropertyBody) => apiClient.patch(`/properties/${property.id}`, body),
    invalidates: [...ENTITY_NAMES, "operations"],
    successMessage: "Property saved",
    hasInlineError: true,
    onError: (error) => setFormErrors(form, error),
    onSuccess: goBack,
  });

  return (
    <FormScreen
      title="Property"
      isModal={false}
      mutation={mutation}
      isDirty={isDirty}
      errorMessage={errors.root?.message}
      footer={dirtyFields.timeZone && <InlineNotice tone="warning" message={TIME_ZONE_WARNING} />}
      submit={{ label: "Save", isDisabled: !isDirty, onPress: form.handleSubmit((body) => mutation.mutate(body)) }}
    >
      <FormProvider {...form}>
        <PropertyFields />
        <PropertyRuleFields />
      </FormProvider>
      <DeletePropertySection />
    </FormScreen>
  );
}
