import {
  OPERATION_KIND_LABELS,
  OPERATION_RESULT_LABELS,
  operationKindSchema,
  type OperationKind,
} from "@innlatch/contracts";
import type { ReactElement } from "react";
import { FilterOptionSheet, type FilterOption, type FilterSheetProps } from "./FilterOptionSheet";
import { KIND_ICONS } from "./operation-icons";

const KIND_DESCRIPTIONS: Record<OperationKind, string> = {
  door_event: "Keypad and by hand, not remote unlocks",
  command: "Remote unlocks, lights, temperature",
  keycode: "Issued, added to locks, removed",
  access: "Devices allowed or denied to guests",
  stay: "Bookings, arrivals and departures",
  outage: "Gateway or device offline",
  administration: "Staff, set-up, settings and exports",
};

const KIND_OPTIONS = operationKindSchema.options.map((kind): FilterOption => ({
  params: { kind },
  label: OPERATION_KIND_LABELS[kind],
  description: KIND_DESCRIPTIONS[kind],
  icon: KIND_ICONS[kind],
}));

const RESULT_OPTIONS: FilterOption[] = [
  { params: { result: "done" }, label: OPERATION_RESULT_LABELS.done, icon: "checkmark-circle-outline" },
  {
    params: { result: "failed" },
    label: OPERATION_RESULT_LABELS.failed,
    description: "Includes wrong codes and refusals",
    icon: "alert-circle-outline",
  },
  {
    params: { result: "pending" },
    label: OPERATION_RESULT_LABELS.pending,
    description: "Still waiting for a device",
    icon: "hourglass-outline",
  },
];

export function KindFilterSheet(props: FilterSheetProps): ReactElement {
  return <FilterOptionSheet {...props} anyLabel="Everything" options={KIND_OPTIONS} />;
}

export function ResultFilterSheet(props: FilterSheetProps): ReactElement {
  return <FilterOptionSheet {...props} anyLabel="Any result" options={RESULT_OPTIONS} />;
}
