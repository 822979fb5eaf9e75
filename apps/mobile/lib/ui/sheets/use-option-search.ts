import type { Page } from "@innlatch/contracts";
import { keepPreviousData, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { usePagedQuery, type PagedQueryDefinition } from "@/lib/api";
import { useDebouncedValue } from "../forms/use-debounced-value";
import type { OptionListProps } from "./OptionSheet";
import type { SheetProps } from "./SheetFrame";

interface OptionSearchProps<PageData> extends Pick<OptionListProps<string>, "search" | "onEndReached"> {
  query: UseInfiniteQueryResult<PageData>;
  /** Also clears the search, so that the sheet reopens on the whole list. */
  onClose: () => void;
}

/** The props of an OptionSheet whose options the server searches and pages. It sends no request while closed. */
export function useOptionSearch<PageData extends Page<unknown>>(
  { isOpen, onClose }: Omit<SheetProps, "title">,
  defineSearchQuery: (search: string | undefined) => PagedQueryDefinition<PageData>,
): OptionSearchProps<PageData> {
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const query = usePagedQuery({
    ...defineSearchQuery(search === "" ? undefined : search),
    enabled: isOpen,
    placeholderData: keepPreviousData,
  });

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  function closeSheet(): void {
    setSearchText("");
    onClose();
  }

  return {
    query,
    search: { value: searchText, onChange: setSearchText },
    onEndReached: loadNextPage,
    onClose: closeSheet,
  };
}
