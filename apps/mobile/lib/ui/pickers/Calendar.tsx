import dayjs from "dayjs";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { Calendar, enGB, registerTranslation } from "react-native-paper-dates";
import { SPACING } from "@/lib/theme";
import { toLocalDate } from "@/lib/time";

/** The height of the calendar's header and six weeks. */
const MONTH_HEIGHT = 436;
/** The height that a DayCalendar takes in its parent. */
export const DAY_CALENDAR_HEIGHT = MONTH_HEIGHT - 2 * SPACING.gap;
const CALENDAR_OPTIONS = { locale: "en-GB", startWeekOnMonday: true };

registerTranslation(CALENDAR_OPTIONS.locale, enGB);

/** The first and the last selectable day, as time values. */
export interface DateLimits {
  minDate?: string;
  maxDate?: string;
}

export interface DateRange {
  from: string;
  to: string;
}

// The calendar's Dates are in the phone's time zone, so only their year, month and day are ever read or written.
function toCalendarDate(value: string | undefined): Date | undefined {
  return value === undefined ? undefined : dayjs(toLocalDate(value)).toDate();
}

function fromCalendarDate(date: Date): string {
  return dayjs(date).format("YYYY-MM-DD");
}

function toValidRange({ minDate, maxDate }: DateLimits): { startDate?: Date; endDate?: Date } {
  return { startDate: toCalendarDate(minDate), endDate: toCalendarDate(maxDate) };
}

interface CalendarProps<Value> extends DateLimits {
  value: Value;
  onChange: (value: Value) => void;
}

export function DayCalendar({ value, onChange, ...limits }: CalendarProps<string>): ReactElement {
  return (
    // React Native logs an error when the nearest ScrollView around the calendar's vertical year list is vertical too.
    <ScrollView horizontal scrollEnabled={false} style={styles.month} contentContainerStyle={styles.fullWidth}>
      <Calendar
        {...CALENDAR_OPTIONS}
        mode="single"
        validRange={toValidRange(limits)}
        date={toCalendarDate(value)}
        onChange={({ date }) => onChange(date ? fromCalendarDate(date) : value)}
      />
    </ScrollView>
  );
}

export function RangeCalendar({ value, onChange, ...limits }: CalendarProps<Partial<DateRange>>): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <Calendar
      // The calendar keeps the first size that it measures, so a resized window needs a new instance.
      key={`${width}x${height}`}
      {...CALENDAR_OPTIONS}
      mode="range"
      validRange={toValidRange(limits)}
      startDate={toCalendarDate(value.from)}
      endDate={toCalendarDate(value.to)}
      onChange={({ startDate, endDate }) =>
        onChange({ from: startDate && fromCalendarDate(startDate), to: endDate && fromCalendarDate(endDate) })
      }
    />
  );
}

const styles = StyleSheet.create({
  // Seven days at their full touch size need the whole width of a 320-point screen.
  month: { height: MONTH_HEIGHT, marginHorizontal: -SPACING.gutter, marginVertical: -SPACING.gap },
  fullWidth: { width: "100%" },
});
