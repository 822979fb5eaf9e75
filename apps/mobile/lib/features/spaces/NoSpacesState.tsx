import type { SpaceKind } from "@innlatch/domain";
import type { ReactElement } from "react";
import { useIsAdmin } from "@/lib/session";
import { EmptyState } from "@/lib/ui";
import { openNewSpace } from "./space-navigation";
import { SPACE_NOUNS } from "./space-text";

const CONTENT_BY_KIND = {
  room: {
    icon: "bed-outline",
    title: "No rooms yet",
    message: "Add one room, or a whole floor at once, like 101–120.",
  },
  common: {
    icon: "business-outline",
    title: "No common areas yet",
    message: "Add the places that guests share, like the main entrance or the gym.",
  },
} as const;

export function NoSpacesState({ kind }: { kind: SpaceKind }): ReactElement {
  const content = CONTENT_BY_KIND[kind];
  return useIsAdmin() ? (
    <EmptyState
      {...content}
      action={{ label: `Add ${SPACE_NOUNS[kind]}`, icon: "add", isWrite: true, onPress: () => openNewSpace(kind) }}
    />
  ) : (
    <EmptyState {...content} message="An admin can add them under More, then Rooms & areas." />
  );
}
