import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { QueryScreen } from "@/lib/ui";
import { useSpace } from "./space-queries";
import { SpaceForm } from "./SpaceForm";

export function EditSpaceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title="Edit" isModal query={useSpace(id)}>
      {(space) => <SpaceForm space={space} />}
    </QueryScreen>
  );
}
