import { keepPreviousData } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { usePagedQuery } from "@/lib/api";
import { IconButton, SearchField, SegmentedControl, TabScreen, useDebouncedValue } from "@/lib/ui";
import { openNewStay } from "./stay-navigation";
import { defineStaysQuery } from "./stay-queries";
import { LIST_STATUS_BY_TAB, STAY_TAB_LABELS, STAY_TABS, type StayTab } from "./stay-tabs";
import { StayList } from "./StayList";

function selectTab(tab: StayTab): void {
  router.setParams({ tab });
}

function StayTabs({ tab }: { tab: StayTab }): ReactElement {
  const { data } = usePagedQuery({
    ...defineStaysQuery({ status: LIST_STATUS_BY_TAB[tab] }),
    placeholderData: keepPreviousData,
  });
  const countByTab: Partial<Record<StayTab, number>> = {
    upcoming: data?.counts.booked,
    in_house: data?.counts.inHouse,
  };
  const options = STAY_TABS.map((value) => ({
    value,
    label: countByTab[value] ? `${STAY_TAB_LABELS[value]} ${countByTab[value]}` : STAY_TAB_LABELS[value],
  }));
  return <SegmentedControl label="Stay status" options={options} value={tab} onChange={selectTab} />;
}

/** The typed search. A link to the list, which has no `isSearching` parameter, clears it. */
function useSearchText(): [string, (text: string) => void] {
  const isSearching = useLocalSearchParams().isSearching === "true";
  const [searchText, setSearchText] = useState("");
  const [wasSearching, setWasSearching] = useState(isSearching);
  if (wasSearching !== isSearching) {
    setWasSearching(isSearching);
    setSearchText(isSearching ? searchText : "");
  }

  function changeSearchText(text: string): void {
    setSearchText(text);
    if (!isSearching) {
      router.setParams({ isSearching: "true" });
    }
  }

  return [searchText, changeSearchText];
}

export function StaysScreen(): ReactElement {
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = STAY_TABS.find((candidate) => candidate === params.tab) ?? "upcoming";
  const [searchText, setSearchText] = useSearchText();
  const search = useDebouncedValue(searchText.trim());

  return (
    <TabScreen
      title="Stays"
      actions={<IconButton icon="add" label="New stay" variant="primary" isWrite onPress={openNewStay} />}
      toolbar={
        <>
          <SearchField
            label="Search stays"
            placeholder="Guest, room or phone"
            value={searchText}
            onChange={setSearchText}
          />
          <StayTabs tab={tab} />
        </>
      }
    >
      {/* The key keeps one tab's rows and scroll position from showing under another. */}
      <StayList key={tab} tab={tab} search={search} onSelectTab={selectTab} onClearSearch={() => setSearchText("")} />
    </TabScreen>
  );
}
