import { propertySettingsSchema, type Property } from "@innlatch/contracts";
import { z } from "zod";

const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d{0,2}|[.,]\d{1,2})$/;

/** Accepts "84.5", "84,5", "1,200" and "120 kWh". "1.200" is NaN, since it can mean 1.2 or 1200. */
function parseKwh(text: string): number | null {
  const numberText = text.replace(/\s|kwh/gi, "");
  if (text.trim() === "") {
    return null;
  }
  if (GROUPED_THOUSANDS_PATTERN.test(numberText)) {
    return Number(numberText.replaceAll(",", ""));
  }
  return DECIMAL_PATTERN.test(numberText) ? Number(numberText.replace(",", ".")) : NaN;
}

export const propertyFormSchema = propertySettingsSchema.extend({
  dailyBaselineKwh: z.string().transform(parseKwh).pipe(propertySettingsSchema.shape.dailyBaselineKwh),
});
export type PropertyFormValues = z.input<typeof propertyFormSchema>;

export function toPropertyFormValues(property: Property): PropertyFormValues {
  const { dailyBaselineKwh, ...settings } = propertySettingsSchema.parse(property);
  return {
    ...settings,
    frontDeskPhone: property.formattedFrontDeskPhone ?? "",
    dailyBaselineKwh: dailyBaselineKwh?.toFixed(2).replace(/\.?0+$/, "") ?? "",
  };
}
