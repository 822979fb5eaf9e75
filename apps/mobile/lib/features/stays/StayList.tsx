import { keepPreviousData } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useIsOnline, usePagedQuery } from "@/lib/api";
import { formatList } from "@/lib/text";
import { useHotelNow } from "@/lib/time";
import { EmptyState, GroupedList, NoMatchesState, QueryContent } from "@/lib/ui";
import { getStayGroupTitle, matchesStaySearch } from "./stay-list-text";
import { openNewStay } from "./stay-navigation";
import { defineStaysQuery } from "./stay-queries";
import { LIST_STATUS_BY_TAB, STAY_TAB_LABELS, STAY_TABS, TAB_BY_STAY_STATUS, type StayTab } from "./stay-tabs";
import { StayRow } from "./StayRow";

const EMPTY_STATES = {
  upcoming: {
    icon: "calendar-outline",
    title: "No upcoming stays",
    message: "Add a booking or a walk-in, then send the guest a keycode.",
  },
  in_house: {
    icon: "bed-outline",
    title: "Nobody is in house",
    message: "Guests appear here when they check in or first use their keycode.",
  },
  past: { icon: "time-outline", title: "No past stays", message: "Stays appear here after check-out or cancellation." },
} as const;

interface StayListProps {
  tab: StayTab;
  search: string;
  onSelectTab: (tab: StayTab) => void;
  onClearSearch: () => void;
}

/** Repeats a search that found nothing on `tab` across all stays, and names the tabs that have a match. */
function OtherTabMatches({ tab, search, onSelectTab, onClearSearch }: StayListProps): ReactElement {
  const query = usePagedQuery({ ...defineStaysQuery({ search }), placeholderData: keepPreviousData });
  const matchingTabs = STAY_TABS.filter(
    (candidate) => candidate !== tab && query.data?.items.some((stay) => TAB_BY_STAY_STATUS[stay.status] === candidate),
  );
  const [firstTab] = matchingTabs;
  if (firstTab === undefined) {
    return <QueryContent query={query}>{() => <NoMatchesState onClear={onClearSearch} />}</QueryContent>;
  }
  return (
    <EmptyState
      icon="search-outline"
      title="Found on another tab"
      message={`This search matches only under ${formatList(matchingTabs.map((value) => STAY_TAB_LABELS[value]))}.`}
      action={{ label: `Show ${STAY_TAB_LABELS[firstTab]}`, onPress: () => onSelectTab(firstTab) }}
    />
  );
}

function EmptyStayList(props: StayListProps): ReactElement {
  const isOnline = useIsOnline();
  if (props.search === "") {
    const action = { label: "Add stay", icon: "add", isWrite: true, onPress: openNewStay } as const;
    return <EmptyState {...EMPTY_STATES[props.tab]} action={action} />;
  }
  if (isOnline) {
    return <OtherTabMatches {...props} />;
  }
  return (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="While you're offline, search covers only the stays saved under this tab."
      action={{ label: "Clear filters", onPress: props.onClearSearch }}
    />
  );
}

export function StayList(props: StayListProps): ReactElement {
  const { tab, search } = props;
  const now = useHotelNow();
  const isServerSearch = useIsOnline() && search !== "";
  const query = usePagedQuery({
    ...defineStaysQuery({ status: LIST_STATUS_BY_TAB[tab], search: isServerSearch ? search : undefined }),
    placeholderData: keepPreviousData,
  });
  return (
    <GroupedList
      query={query}
      items={query.data?.items.filter((stay) => isServerSearch || matchesStaySearch(stay, search))}
      getKey={(stay) => stay.id}
      getGroupTitle={(stay) => getStayGroupTitle(stay, now)}
      renderItem={(stay) => <StayRow stay={stay} />}
      empty={<EmptyStayList {...props} />}
    />
  );
}
