import { useState, type ReactElement, type ReactNode } from "react";
import { getErrorMessage } from "@/lib/api";
import { Button, ErrorNotice, SheetBody, Text, TimeSheet, useIsNarrow, ValueGrid } from "@/lib/ui";

const COLUMN_COUNT = 4;
const NARROW_COLUMN_COUNT = 3;
const DEFAULT_PICKER_TIME = "10:00";

interface ArrivalTimeFormProps {
  description: string;
  /** The suggested times of day, such as "10:30". */
  options: readonly string[];
  initialTime: string | undefined;
  /** Followed by the chosen time in the submit button's label. */
  submitVerb: string;
  isSubmitting: boolean;
  error: Error | null;
  onSubmit: (timeOfDay: string) => void;
  notice?: ReactNode;
}

/** The body of a sheet that picks and submits a time on the arrival day. */
export function ArrivalTimeForm(props: ArrivalTimeFormProps): ReactElement {
  const { description, options, initialTime, submitVerb, isSubmitting, error, onSubmit, notice } = props;
  const isNarrow = useIsNarrow();
  const [time, setTime] = useState(initialTime);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const times = time === undefined || options.includes(time) ? [...options] : [...options, time].sort();

  const footer = (
    <>
      <ErrorNotice message={error && getErrorMessage(error)} />
      <Button
        label={time === undefined ? "Choose a time" : `${submitVerb} ${time}`}
        isWrite
        isDisabled={time === undefined}
        isLoading={isSubmitting}
        onPress={() => time !== undefined && onSubmit(time)}
      />
    </>
  );
  return (
    <SheetBody footer={footer}>
      <Text color="muted">{description}</Text>
      {times.length > 0 && (
        <ValueGrid
          label="Hotel time"
          values={times}
          selectedValue={time ?? ""}
          onSelect={setTime}
          columnCount={isNarrow ? NARROW_COLUMN_COUNT : COLUMN_COUNT}
        />
      )}
      <Button variant="text" label="Another time" onPress={() => setIsPickerOpen(true)} />
      {notice}
      <TimeSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Another time"
        value={time ?? DEFAULT_PICKER_TIME}
        onChange={setTime}
      />
    </SheetBody>
  );
}
