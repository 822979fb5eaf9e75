import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { SpaceForm } from "./SpaceForm";

export function NewSpaceScreen(): ReactElement {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return <SpaceForm initialKind={kind === "common" ? "common" : "room"} />;
}
