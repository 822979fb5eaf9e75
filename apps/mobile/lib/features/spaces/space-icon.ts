import type { Space } from "@innlatch/contracts";
import { getSpaceIconName } from "@innlatch/domain";
import type { IconName } from "@/lib/ui";

export function getSpaceIcon(space: Pick<Space, "name" | "kind">): IconName {
  return `${getSpaceIconName(space)}-outline`;
}
