import type { EnergyReading } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SIZE, SPACING, useTheme, type ColorName } from "@/lib/theme";
import { formatDate, parseLocalTime } from "@/lib/time";
import { Column, Row, Text } from "@/lib/ui";
import { formatBarLabel, formatKwh } from "./dashboard-text";

const PLOT_HEIGHT = 96;
/** Seven columns leave little width for large text or long figures. Screen readers get each day's full description. */
const LABEL_PROPS = {
  align: "center",
  maxFontSizeMultiplier: 1.2,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
} as const;

const SERIES = {
  actual: { label: "Used", fill: "success", border: "success" },
  baseline: { label: "Baseline", fill: "neutralContainer", border: "outline" },
  excess: { label: "Over baseline", fill: "warning", border: "warning" },
} satisfies Record<string, { label: string; fill: ColorName; border: ColorName }>;

type SeriesName = keyof typeof SERIES;

function useSeriesColors(series: SeriesName): { backgroundColor: string; borderColor: string } {
  const { colors } = useTheme();
  return { backgroundColor: colors[SERIES[series].fill], borderColor: colors[SERIES[series].border] };
}

function exceedsBaseline({ kwhActual, kwhBaseline }: EnergyReading): boolean {
  return kwhActual !== null && kwhBaseline !== null && kwhActual > kwhBaseline;
}

function describeReading({ date, kwhActual, kwhBaseline }: EnergyReading): string {
  const usage = kwhActual === null ? "no readings" : `${formatKwh(kwhActual)} used`;
  return `${formatDate(date)}: ${usage}${kwhBaseline === null ? "" : `, baseline ${formatKwh(kwhBaseline)}`}`;
}

function Bar({
  series,
  fraction,
  isTopFlat,
}: {
  series: SeriesName;
  fraction: number;
  isTopFlat?: boolean;
}): ReactElement {
  return (
    <View
      style={[styles.bar, isTopFlat && styles.flatTop, useSeriesColors(series), { height: PLOT_HEIGHT * fraction }]}
    />
  );
}

function LegendItem({ series }: { series: SeriesName }): ReactElement {
  return (
    <Row gap="xs">
      <View style={[styles.swatch, useSeriesColors(series)]} />
      <Text variant="caption" color="muted">
        {SERIES[series].label}
      </Text>
    </Row>
  );
}

function DayColumn({ reading, maxKwh }: { reading: EnergyReading; maxKwh: number }): ReactElement {
  const actualFraction = (reading.kwhActual ?? 0) / maxKwh;
  const baselineFraction = (reading.kwhBaseline ?? 0) / maxKwh;
  const isOver = exceedsBaseline(reading);
  return (
    <Column accessible role="img" aria-label={describeReading(reading)} gap="none" isFlexible>
      <View style={styles.plot}>
        <Bar series={isOver ? "excess" : "baseline"} fraction={isOver ? actualFraction : baselineFraction} />
        {reading.kwhActual !== null && (
          <Bar series="actual" fraction={isOver ? baselineFraction : actualFraction} isTopFlat={isOver} />
        )}
      </View>
      <Text variant="tabStrong" isTabular {...LABEL_PROPS}>
        {reading.kwhActual === null ? "–" : formatBarLabel(reading.kwhActual, maxKwh)}
      </Text>
      <Text variant="tab" color="muted" {...LABEL_PROPS}>
        {parseLocalTime(reading.date).format("ddd")}
      </Text>
    </Column>
  );
}

/** One bar per day. The part of the baseline that the consumption leaves unfilled is the saving. */
export function EnergyChart({ readings }: { readings: EnergyReading[] }): ReactElement {
  const maxKwh = Math.max(1, ...readings.flatMap((reading) => [reading.kwhActual ?? 0, reading.kwhBaseline ?? 0]));
  return (
    <Column>
      <Row gap="xxs" style={styles.days}>
        {readings.map((reading) => (
          <DayColumn key={reading.date} reading={reading} maxKwh={maxKwh} />
        ))}
      </Row>
      <Row aria-hidden gap="gap" justify="center" isWrapping style={styles.legend}>
        <LegendItem series="actual" />
        {readings.some((reading) => reading.kwhBaseline !== null) && <LegendItem series="baseline" />}
        {readings.some(exceedsBaseline) && <LegendItem series="excess" />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The outer bars are inset in their columns, so the columns can extend into the card's padding.
  days: { marginHorizontal: -SPACING.sm },
  plot: { height: PLOT_HEIGHT, marginBottom: SPACING.xs },
  bar: {
    position: "absolute",
    bottom: 0,
    left: "18%",
    right: "18%",
    minHeight: SPACING.xxs,
    borderWidth: SIZE.border,
    borderRadius: SPACING.sm - SPACING.xxs,
  },
  flatTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  legend: { rowGap: SPACING.xs },
  swatch: { width: SPACING.gap, height: SPACING.gap, borderWidth: SIZE.border, borderRadius: RADIUS.pill },
});
