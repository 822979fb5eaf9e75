import { MAX_EARLY_WINDOW_MINUTES } from "@innlatch/contracts";
import { MAX_TEMPERATURE_C, MIN_TEMPERATURE_C } from "@innlatch/domain";
import type { ComponentProps, ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { formatDuration } from "@/lib/time";
import { Card, FormTextField, Row, SectionHeader, SelectField, Stepper, Text } from "@/lib/ui";
import type { PropertyFormValues } from "./property-form";

function formatEarlyWindow(minutes: number): string {
  return minutes === 0 ? "Not before check-in" : `${formatDuration(minutes)} before check-in`;
}

const EARLY_WINDOW_PRESET_MINUTES = [0, 30, 60, 120, 240, 480, MAX_EARLY_WINDOW_MINUTES];

/** Includes `currentMinutes`, because the API accepts values other than the presets. */
function listEarlyWindowOptions(currentMinutes: number): { value: string; label: string }[] {
  return [...new Set([...EARLY_WINDOW_PRESET_MINUTES, currentMinutes])]
    .sort((first, second) => first - second)
    .map((minutes) => ({ value: String(minutes), label: formatEarlyWindow(minutes) }));
}

function TemperatureRow({ title, ...stepperProps }: { title: string } & ComponentProps<typeof Stepper>): ReactElement {
  return (
    <Row justify="space-between" isWrapping>
      <Text variant="bodyStrong">{title}</Text>
      <Stepper {...stepperProps} formatValue={(value) => `${value} °C`} />
    </Row>
  );
}

/** The settings that a new property takes by default. Needs a FormProvider. */
export function PropertyRuleFields(): ReactElement {
  const { control } = useFormContext<PropertyFormValues>();
  const earlyWindow = useController({ control, name: "earlyWindowMinutes" });
  const minTemperature = useController({ control, name: "guestMinTemperatureC" });
  const maxTemperature = useController({ control, name: "guestMaxTemperatureC" });

  return (
    <>
      <SectionHeader variant="overline" title="Guest page" />
      <FormTextField
        control={control}
        name="frontDeskPhone"
        label="Front desk phone (optional)"
        kind="phone"
        icon="call-outline"
        autoComplete="off"
        placeholder="Not set"
        hint="Guests can tap this number to call you from the link in their messages."
      />

      <SectionHeader variant="overline" title="Keycodes" />
      <SelectField
        label="Early window"
        placeholder="Choose how early"
        icon="time-outline"
        options={listEarlyWindowOptions(earlyWindow.field.value)}
        value={String(earlyWindow.field.value)}
        onChange={(value) => earlyWindow.field.onChange(Number(value))}
      />
      <Text variant="caption" color="muted">
        The earliest that staff can make a keycode start. Early check-in requests can go beyond it.
      </Text>

      <SectionHeader variant="overline" title="Guests can set the thermostat" />
      <Card>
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
      </Card>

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
