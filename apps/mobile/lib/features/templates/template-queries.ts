import type { Template, UpdateTemplateBody } from "@innlatch/contracts";
import type { UseMutationResult } from "@tanstack/react-query";
import { apiClient, defineAllItemsQuery, queryClient, useApiMutation, type QueryDefinition } from "@/lib/api";

/** Ordered by event and channel. */
export function defineTemplatesQuery(): QueryDefinition<Template[]> {
  return defineAllItemsQuery({ path: "/templates", dependsOn: ["templates"] });
}

function cacheTemplate(template: Template): void {
  queryClient.setQueryData<Template[]>(defineTemplatesQuery().queryKey, (templates) =>
    templates?.map((candidate) => (candidate.id === template.id ? template : candidate)),
  );
}

export function useTemplateUpdate(
  templateId: string,
  successMessage: string,
): UseMutationResult<Template, Error, UpdateTemplateBody> {
  return useApiMutation({
    sendRequest: (body: UpdateTemplateBody) => apiClient.patch<Template>(`/templates/${templateId}`, body),
    invalidates: ["templates", "operations"],
    successMessage,
    hasInlineError: true,
    onSuccess: cacheTemplate,
  });
}
