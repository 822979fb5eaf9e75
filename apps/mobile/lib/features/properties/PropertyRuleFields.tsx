import { MAX_EARLY_WINDOW_MINUTES } from "@innlatch/contracts";
import { MAX_TEMPERATURE_C, MIN_TEMPERATURE_C } from "@innlatch/domain";
import type { ComponentProps, ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { formatDuration } from "@/lib/time";
import { FormTextField, ListRow, RowGroup, SectionHeader, Stepper, Text } from "@/lib/ui";
import type { PropertyFormValues } from "./property-form";

const EARLY_WINDOW_STEP_MINUTES = 30;

function TemperatureRow({ title, ...stepperProps }: { title: string } & ComponentProps<typeof Stepper>): ReactElement {
  return <ListRow title={title} control={<Stepper {...stepperProps} formatValue={(value) => `${value}°`} />} />;
}

/** The settings that a new property takes by default. Needs a FormProvider. */
export function PropertyRuleFields(): ReactElement {
  const { control } = useFormContext<PropertyFormValues>();
  const earlyWindow = useController({ control, name: "earlyWindowMinutes" });
  const minTemperature = useController({ control, name: "guestMinTemperatureC" });
  const maxTemperature = useController({ control, name: "guestMaxTemperatureC" });

  return (
    <>
      <SectionHeader variant="overline" title="Keycodes" />
      <RowGroup>
        <ListRow
          title="Early window"
          control={
            <Stepper
              label="early window"
              value={earlyWindow.field.value}
              onChange={earlyWindow.field.onChange}
              min={0}
              max={MAX_EARLY_WINDOW_MINUTES}
              step={EARLY_WINDOW_STEP_MINUTES}
              formatValue={formatDuration}
            />
          }
        />
      </RowGroup>
      <Text variant="caption" color="muted">
        {"How long before a stay's check-in staff can make its keycode start."}
      </Text>

      <SectionHeader variant="overline" title="Guests can set the thermostat (°C)" />
      <RowGroup>
        <TemperatureRow
          title="As low as"
          label="lowest temperature"
          value={minTemperature.field.value}
          onChange={minTemperature.field.onChange}
          min={MIN_TEMPERATURE_C}
          max={maxTemperature.field.value}
        />
        <TemperatureRow
          title="As high as"
          label="highest temperature"
          value={maxTemperature.field.value}
          onChange={maxTemperature.field.onChange}
          min={minTemperature.field.value}
          max={MAX_TEMPERATURE_C}
        />
      </RowGroup>

      <SectionHeader variant="overline" title="Energy" />
      <FormTextField
        control={control}
        name="dailyBaselineKwh"
        label="Daily baseline in kWh (optional)"
        kind="decimal"
        icon="leaf-outline"
        placeholder="Not set"
        hint="What your metered devices used on a typical day before Innlatch. Savings are measured against it."
      />
    </>
  );
}
