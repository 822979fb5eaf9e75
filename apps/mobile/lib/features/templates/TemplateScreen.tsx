import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useApiQuery } from "@/lib/api";
import { NotFoundScreen } from "@/lib/navigation/NotFoundScreen";
import { QueryScreen, SkeletonRows, SkeletonShape } from "@/lib/ui";
import { defineTemplatesQuery } from "./template-queries";
import { TemplateEditor } from "./TemplateEditor";

const SKELETON = (
  <>
    <SkeletonRows rowCount={1} />
    <SkeletonShape width="20%" />
    <SkeletonShape shape="hero" />
    <SkeletonShape shape="title" width="80%" />
    <SkeletonShape shape="title" width="65%" />
  </>
);

export function TemplateScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(defineTemplatesQuery());
  return (
    <QueryScreen title="Template" query={query} skeleton={SKELETON}>
      {(templates) => {
        const template = templates.find((candidate) => candidate.id === id);
        return template === undefined ? <NotFoundScreen /> : <TemplateEditor template={template} />;
      }}
    </QueryScreen>
  );
}
