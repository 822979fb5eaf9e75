import type { Grant, Stay } from "@innlatch/contracts";
import type { ReactElement, ReactNode } from "react";
import { getErrorMessage } from "@/lib/api";
import { ErrorNotice, RowGroup, SectionHeader } from "@/lib/ui";
import { useGrantMutation } from "./use-grant-mutation";

interface GrantGroupProps {
  stay: Stay;
  title: string;
  grants: Grant[];
  children: ReactNode;
}

/** A card of rows under a heading with "Allow all". Renders nothing when `grants` is empty. */
export function GrantGroup({ stay, title, grants, children }: GrantGroupProps): ReactElement | null {
  const deniedGrants = grants.filter((grant) => !grant.allowed);
  const mutation = useGrantMutation(stay.id, deniedGrants);
  if (grants.length === 0) {
    return null;
  }

  const hasDeniedGrant = deniedGrants.length > 0;
  const allowAllAction = {
    label: "Allow all",
    accessibleName: `Allow all: ${title}`,
    isWrite: true,
    isLoading: mutation.isPending,
    onPress: () => mutation.mutate(true),
  };
  return (
    <>
      <SectionHeader variant="overline" title={title} action={hasDeniedGrant ? allowAllAction : undefined} />
      {hasDeniedGrant && mutation.isError && (
        <ErrorNotice message={`Couldn't allow all. ${getErrorMessage(mutation.error)}`} />
      )}
      <RowGroup>{children}</RowGroup>
    </>
  );
}
