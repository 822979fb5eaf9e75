import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { combineDateAndTime, formatDate, formatDateRange, formatTime, toLocalDateTime } from "@/lib/time";
import { Text } from "../content/Text";
import { Button } from "../controls/Button";
import { SegmentedControl } from "../controls/SegmentedControl";
import { SheetBody, SheetFooter } from "../sheets/BottomSheet";
import { SheetFrame, type SheetProps } from "../sheets/SheetFrame";
import { DAY_CALENDAR_HEIGHT, DayCalendar, RangeCalendar, type DateLimits, type DateRange } from "./Calendar";
import { TimeGrid } from "./TimeGrid";

interface PickerSheetProps extends SheetProps {
  value: string;
  /** Called when the user presses Done. */
  onChange: (value: string) => void;
}

interface DraftEditorProps extends PickerSheetProps {
  children: (draft: string, setDraft: (draft: string) => void) => ReactNode;
}

function DraftEditor({ value, onChange, onClose, children }: DraftEditorProps): ReactElement {
  const [draft, setDraft] = useState(value);

  function confirmDraft(): void {
    onClose();
    onChange(draft);
  }

  return <SheetBody footer={<Button label="Done" onPress={confirmDraft} />}>{children(draft, setDraft)}</SheetBody>;
}

/** Picks a time of day, "15:00". */
export function TimeSheet(props: PickerSheetProps): ReactElement {
  return (
    <SheetFrame {...props}>
      <DraftEditor {...props}>{(draft, setDraft) => <TimeGrid value={draft} onChange={setDraft} />}</DraftEditor>
    </SheetFrame>
  );
}

function DateTimeEditor({
  value,
  onChange,
  ...limits
}: Pick<PickerSheetProps, "value" | "onChange"> & DateLimits): ReactElement {
  const [part, setPart] = useState<"date" | "time">("date");
  const options = [
    { value: "date", label: formatDate(value) },
    { value: "time", label: formatTime(value) },
  ] as const;
  return (
    <>
      <SegmentedControl label="Date or time" options={options} value={part} onChange={setPart} />
      {part === "date" ? (
        <DayCalendar
          value={value}
          onChange={(date) => onChange(combineDateAndTime(date, formatTime(value)))}
          {...limits}
        />
      ) : (
        <View style={{ minHeight: DAY_CALENDAR_HEIGHT }}>
          <TimeGrid value={formatTime(value)} onChange={(time) => onChange(combineDateAndTime(value, time))} />
        </View>
      )}
    </>
  );
}

/** Picks a local date-time, "2027-06-11T15:00". */
export function DateTimeSheet({ minDate, maxDate, ...props }: PickerSheetProps & DateLimits): ReactElement {
  return (
    <SheetFrame {...props}>
      <DraftEditor {...props} value={toLocalDateTime(props.value)}>
        {(draft, setDraft) => <DateTimeEditor value={draft} onChange={setDraft} minDate={minDate} maxDate={maxDate} />}
      </DraftEditor>
    </SheetFrame>
  );
}

interface DateRangeSheetProps extends SheetProps, DateLimits {
  value: Partial<DateRange>;
  onChange: (value: DateRange) => void;
}

function DateRangeEditor({ value, onChange, onClose, minDate, maxDate }: DateRangeSheetProps): ReactElement {
  const [draft, setDraft] = useState(value);
  const range = draft.from === undefined ? null : { from: draft.from, to: draft.to ?? draft.from };

  function confirmRange(): void {
    if (range !== null) {
      onClose();
      onChange(range);
    }
  }

  return (
    <>
      <RangeCalendar value={draft} onChange={setDraft} minDate={minDate} maxDate={maxDate} />
      <SheetFooter>
        <Text accessibilityLiveRegion="polite" variant="label" color="muted" align="center">
          {range === null ? "Tap the first day, then the last." : formatDateRange(range.from, range.to)}
        </Text>
        <Button label="Done" isDisabled={range === null} onPress={confirmRange} />
      </SheetFooter>
    </>
  );
}

/** Picks an inclusive range of local dates. One tapped day is a range of that day. */
export function DateRangeSheet(props: DateRangeSheetProps): ReactElement {
  return (
    <SheetFrame isTall {...props}>
      <DateRangeEditor {...props} />
    </SheetFrame>
  );
}
