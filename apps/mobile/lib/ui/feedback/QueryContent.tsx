import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { getErrorMessage, hasErrorCode, useIsOnline } from "@/lib/api";
import { EmptyState, ErrorState } from "./EmptyState";
import { Skeleton, SkeletonRows } from "./Skeleton";

export type QueryState<Data> = Pick<UseQueryResult<Data>, "data" | "error"> & { refetch: () => unknown };

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  /** Shapes in the form of the content. Defaults to rows. */
  skeleton?: ReactNode;
  /** For one section of a screen. */
  isCompact?: boolean;
}

/** Renders a query's data, cached or fresh, or else its not-found, offline, error or loading state. */
export function QueryContent<Data>({ query, children, skeleton, isCompact }: QueryContentProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  const isOnline = useIsOnline();

  if (hasErrorCode(error, "not_found")) {
    return (
      <EmptyState icon="help-circle-outline" title="Not found" message={getErrorMessage(error)} isCompact={isCompact} />
    );
  }
  if (data !== undefined) {
    return children(data);
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Needs a connection"
        message="This loads by itself when you're back online."
        isCompact={isCompact}
      />
    );
  }
  if (error !== null) {
    return <ErrorState error={error} onRetry={refetch} isCompact={isCompact} />;
  }
  return <Skeleton>{skeleton ?? <SkeletonRows rowCount={isCompact ? 2 : undefined} />}</Skeleton>;
}
