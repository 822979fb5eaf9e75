import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useApiQuery } from "@/lib/api";
import { QueryScreen, SkeletonRows, SkeletonShape, TileRow } from "@/lib/ui";
import { ISSUE_KEYCODE_TITLE, IssueKeycodeForm } from "./IssueKeycodeForm";
import { defineKeycodeOptionsQuery } from "./keycode-queries";

const SKELETON = (
  <>
    <SkeletonRows rowCount={1} />
    <SkeletonShape width="18%" />
    <SkeletonShape shape="title" width="85%" />
    <SkeletonShape shape="title" width="60%" />
    <SkeletonShape width="35%" />
    <TileRow>
      <SkeletonShape shape="button" />
      <SkeletonShape shape="button" />
    </TileRow>
    <SkeletonShape width="18%" />
    <SkeletonShape shape="button" />
    <SkeletonShape shape="hero" />
  </>
);

export function IssueKeycodeScreen(): ReactElement {
  const { stayId } = useLocalSearchParams<{ stayId: string }>();
  const query = useApiQuery({ ...defineKeycodeOptionsQuery(stayId), staleTime: 0 });

  return (
    <QueryScreen title={ISSUE_KEYCODE_TITLE} isModal query={query} skeleton={SKELETON}>
      {(options) => <IssueKeycodeForm options={options} />}
    </QueryScreen>
  );
}
