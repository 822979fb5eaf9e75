import type { IssueKeycodeBody, Stay } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useProperty } from "@/lib/session";
import { addLocalTime, toLocalDateTime } from "@/lib/time";
import { DateTimeField, FieldError, SectionHeader, TileRow } from "@/lib/ui";

interface ValidityFieldsProps {
  control: Control<Required<IssueKeycodeBody>>;
  stay: Stay;
  /** The server's field map for the current window. */
  errors: Partial<Record<"validFrom" | "validTo", string>>;
}

/** A picked time has no seconds or offset, so the stay's own minute is replaced with its exact instant. */
function snapToStayEdge(pickedValue: string, stayEdge: string): string {
  return pickedValue === toLocalDateTime(stayEdge) ? stayEdge : pickedValue;
}

export function ValidityFields({ control, stay, errors }: ValidityFieldsProps): ReactElement {
  const { earlyWindowMinutes } = useProperty();
  const start = useController({ control, name: "validFrom", rules: { deps: ["validTo"] } });
  const end = useController({ control, name: "validTo" });
  const startError = errors.validFrom ?? start.fieldState.error?.message;
  const endError = errors.validTo ?? end.fieldState.error?.message;
  const dateLimits = { minDate: addLocalTime(stay.checkInAt, -earlyWindowMinutes, "minute"), maxDate: stay.checkOutAt };
  const isWholeStay = start.field.value === stay.checkInAt && end.field.value === stay.checkOutAt;

  function selectWholeStay(): void {
    start.field.onChange(stay.checkInAt);
    end.field.onChange(stay.checkOutAt);
  }

  return (
    <>
      <SectionHeader
        title="Valid · hotel time"
        variant="overline"
        action={isWholeStay ? undefined : { label: "Whole stay", onPress: selectWholeStay }}
      />
      <TileRow>
        <DateTimeField
          label="From"
          value={start.field.value}
          onChange={(value) => start.field.onChange(snapToStayEdge(value, stay.checkInAt))}
          isInvalid={startError !== undefined}
          {...dateLimits}
        />
        <DateTimeField
          label="Until"
          value={end.field.value}
          onChange={(value) => end.field.onChange(snapToStayEdge(value, stay.checkOutAt))}
          isInvalid={endError !== undefined}
          {...dateLimits}
        />
      </TileRow>
      <FieldError message={startError ?? endError} />
    </>
  );
}
