import type {
  Operation,
  OperationActor,
  OperationCount,
  OperationExportQuery,
  OperationFilter,
  OutageSummary,
  Page,
  Verification,
} from "@innlatch/contracts";
import {
  definePagedQuery,
  defineQuery,
  type PagedQueryDefinition,
  type QueryDefinition,
  type QueryDependency,
} from "@/lib/api";

/** Renaming or erasing anything is itself an operation, so this also covers the joined names. */
const dependsOn: readonly QueryDependency[] = ["operations"];

export function defineOperationsQuery(filter: OperationFilter = {}): PagedQueryDefinition<Page<Operation>> {
  return definePagedQuery({ path: "/operations", params: filter, dependsOn });
}

export function defineRecentOperationsQuery(filter: OperationFilter, limit: number): QueryDefinition<Page<Operation>> {
  return defineQuery({ path: "/operations", params: { ...filter, limit }, dependsOn });
}

export function defineOperationQuery(operationId: string): QueryDefinition<Operation> {
  return defineQuery({ path: `/operations/${operationId}`, dependsOn: [...dependsOn, "verifications"] });
}

export function defineOperationCountQuery(params: OperationExportQuery): QueryDefinition<OperationCount> {
  return defineQuery({ path: "/operations/count", params, dependsOn: [], isPersisted: false });
}

export function defineActorsQuery(): QueryDefinition<Page<OperationActor>> {
  return defineQuery({ path: "/operations/actors", dependsOn: ["members"] });
}

export function defineOutagesQuery({ from, to, deviceId, spaceId }: OperationFilter): QueryDefinition<OutageSummary> {
  return defineQuery({ path: "/operations/outages", params: { from, to, deviceId, spaceId }, dependsOn });
}

export function defineVerificationQuery(): QueryDefinition<Verification> {
  return defineQuery({ path: "/operations/verifications/latest", dependsOn: ["verifications"] });
}
