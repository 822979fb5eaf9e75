import type { Alert, Page } from "@innlatch/contracts";
import { definePagedQuery, type PagedQueryDefinition } from "@/lib/api";

export function defineAlertsQuery(): PagedQueryDefinition<Page<Alert>> {
  return definePagedQuery({ path: "/alerts", dependsOn: ["alerts", "devices", "spaces", "stays"] });
}
