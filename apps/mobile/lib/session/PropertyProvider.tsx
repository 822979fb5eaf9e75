import { useIsRestoring, useQuery } from "@tanstack/react-query";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useIsOnline } from "@/lib/api";
import { startLiveUpdates } from "@/lib/api/live-updates";
import { Button, QueryContent, Screen, ScrollContent, SkeletonRows, SkeletonShape } from "@/lib/ui";
import { startTabPrefetching } from "./offline-cache";
import { PropertyContext } from "./property-context";
import { definePropertyQuery } from "./property-query";
import { openPropertyPicker, useMembership } from "./session-store";
import { useAccountQuery } from "./use-account-query";

const SKELETON = (
  <>
    <SkeletonShape width="30%" />
    <SkeletonShape shape="title" width="65%" />
    <SkeletonShape shape="hero" />
    <SkeletonRows />
  </>
);

/** Loads the current property for useProperty, prefetches the tabs and keeps the property's data live. */
export function PropertyProvider({ children }: { children: ReactNode }): ReactElement {
  const { propertyId } = useMembership();
  const isOnline = useIsOnline();
  const isRestoringCache = useIsRestoring();
  const query = useQuery(definePropertyQuery(propertyId));
  useAccountQuery();

  useEffect(() => {
    if (!isOnline || isRestoringCache) {
      return undefined;
    }
    const stopPrefetching = startTabPrefetching();
    const stopLiveUpdates = startLiveUpdates(propertyId);
    return () => {
      stopPrefetching();
      stopLiveUpdates();
    };
  }, [propertyId, isOnline, isRestoringCache]);

  if (query.data === undefined) {
    const hasFailed = query.isError || !isOnline;
    return (
      <Screen
        footer={hasFailed && <Button variant="neutral" label="Back to your properties" onPress={openPropertyPicker} />}
      >
        <ScrollContent>
          <QueryContent query={query} skeleton={SKELETON}>
            {() => null}
          </QueryContent>
        </ScrollContent>
      </Screen>
    );
  }
  return <PropertyContext value={query.data}>{children}</PropertyContext>;
}
