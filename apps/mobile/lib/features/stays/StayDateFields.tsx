import type { StayStatus } from "@innlatch/domain";
import { useState, type ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useProperty } from "@/lib/session";
import { joinPhrases } from "@/lib/text";
import { addLocalTime, formatNightCount, formatRelativeDateTime, toLocalDate, useHotelNow } from "@/lib/time";
import { Chip, ChipRow, DateTimeField, FieldError, SectionHeader, TileRow, ValueTile } from "@/lib/ui";
import { moveCheckIn, type StayDates } from "./stay-dates";
import type { StayForm } from "./use-stay-form";

interface StayDateFieldsProps {
  form: StayForm;
  /** Absent for a new stay. */
  status?: StayStatus;
  /** The `checkInAt` that stands for now. Set for a new stay only. */
  walkInAt?: string;
  onChange: () => void;
}

export function StayDateFields({ form, status, walkInAt, onChange }: StayDateFieldsProps): ReactElement {
  const now = useHotelNow();
  const { standardCheckIn } = useProperty();
  const [checkInAt, checkOutAt] = useWatch({ control: form.control, name: ["checkInAt", "checkOutAt"] });
  const { errors, dirtyFields } = useFormState({ control: form.control });
  const isNewStay = status === undefined;
  const [isCheckOutChosen, setIsCheckOutChosen] = useState(!isNewStay);
  const isOrdered = checkInAt < checkOutAt;
  const checkOutError = isOrdered ? errors.checkOutAt?.message : "Check-out must be after check-in.";

  function setDates(dates: StayDates): void {
    form.setValue("checkInAt", dates.checkInAt, { shouldDirty: true });
    form.setValue("checkOutAt", dates.checkOutAt, { shouldDirty: true });
    form.clearErrors(["checkInAt", "checkOutAt"]);
    onChange();
  }

  function pickCheckIn(value: string): void {
    const defaultTimeOfDay = isNewStay && !dirtyFields.checkInAt ? standardCheckIn : undefined;
    setDates(moveCheckIn({ checkInAt, checkOutAt }, value, { defaultTimeOfDay, isCheckOutChosen }));
  }

  function pickCheckOut(value: string): void {
    setIsCheckOutChosen(true);
    setDates({ checkInAt, checkOutAt: value });
  }

  function shiftCheckOut(amount: number, unit: "hour" | "day"): void {
    setDates({ checkInAt, checkOutAt: addLocalTime(checkOutAt, amount, unit) });
  }

  return (
    <>
      <SectionHeader
        variant="overline"
        title={joinPhrases(["Dates", "hotel time", isOrdered && formatNightCount(checkInAt, checkOutAt)])}
      />
      <TileRow>
        {status === "in_house" ? (
          <ValueTile label="Check-in" value={formatRelativeDateTime(checkInAt, now)} />
        ) : (
          <DateTimeField
            label="Check-in"
            value={checkInAt}
            onChange={pickCheckIn}
            isInvalid={errors.checkInAt !== undefined}
          />
        )}
        <DateTimeField
          label="Check-out"
          value={checkOutAt}
          onChange={pickCheckOut}
          minDate={toLocalDate(checkInAt)}
          isInvalid={checkOutError !== undefined}
        />
      </TileRow>
      <FieldError message={errors.checkInAt?.message ?? checkOutError} />
      <ChipRow label="Adjust dates">
        <Chip
          icon="remove"
          label="1 night"
          accessibleName="Remove 1 night"
          tone="primary"
          isDisabled={addLocalTime(checkOutAt, -1, "day") <= checkInAt}
          onPress={() => shiftCheckOut(-1, "day")}
        />
        <Chip
          icon="add"
          label="1 night"
          accessibleName="Add 1 night"
          tone="primary"
          onPress={() => shiftCheckOut(1, "day")}
        />
        {!isNewStay && (
          <Chip
            icon="add"
            label="1 hour"
            accessibleName="Add 1 hour"
            tone="primary"
            onPress={() => shiftCheckOut(1, "hour")}
          />
        )}
        {walkInAt !== undefined && checkInAt !== walkInAt && (
          <Chip
            icon="walk-outline"
            label="Arriving now"
            tone="primary"
            onPress={() => setDates(moveCheckIn({ checkInAt, checkOutAt }, walkInAt, { isCheckOutChosen }))}
          />
        )}
      </ChipRow>
    </>
  );
}
