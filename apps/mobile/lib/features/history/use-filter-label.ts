import { formatOperationDevice, formatOperationSpace, type Operation } from "@innlatch/contracts";
import { useApiQuery } from "@/lib/api";
import { useHotelNow } from "@/lib/time";
import { formatDateFilter, type FilterName, type FilterSelection } from "./history-filters";
import { defineActorsQuery, defineRecentOperationsQuery } from "./operation-queries";

const NAME_GETTERS: Partial<Record<FilterName, (operation: Operation) => string | null>> = {
  space: formatOperationSpace,
  device: formatOperationDevice,
  stay: (operation) => operation.guestName,
  user: (operation) => operation.actorName,
};

/** The text for a filter's selection. A linked id is named by its newest operation, which also outlives a deletion. */
export function useFilterLabel(name: FilterName, selection: FilterSelection | undefined): string | undefined {
  const now = useHotelNow();
  const params = selection?.params ?? {};
  const getName = NAME_GETTERS[name];
  const isLinked = getName !== undefined && selection !== undefined && selection.label === undefined;
  const operationsQuery = useApiQuery({ ...defineRecentOperationsQuery(params, 1), enabled: isLinked });
  const actorsQuery = useApiQuery({ ...defineActorsQuery(), enabled: isLinked && name === "user" });

  if (!isLinked) {
    return selection && name === "date" ? formatDateFilter(params, now) : selection?.label;
  }
  const operation = operationsQuery.data?.items[0];
  return (operation && getName(operation)) ?? actorsQuery.data?.items.find(({ id }) => id === params.actorId)?.name;
}
