import type { Property } from "@innlatch/contracts";
import { defineQuery, queryClient, type QueryDefinition } from "@/lib/api";
import { resetOfflineCache } from "./offline-cache";

/** A changed `lastErasedAt` resets the offline cache, which may still hold the erased person's details. */
export function definePropertyQuery(propertyId: string): QueryDefinition<Property> {
  const definition = defineQuery<Property>({ path: `/properties/${propertyId}`, dependsOn: ["property"] });
  return {
    ...definition,
    async queryFn(context) {
      const property = await definition.queryFn(context);
      const cachedProperty = queryClient.getQueryData<Property>(definition.queryKey);
      if (cachedProperty !== undefined && cachedProperty.lastErasedAt !== property.lastErasedAt) {
        resetOfflineCache(propertyId);
      }
      return property;
    },
  };
}
