import type { ReactElement, ReactNode } from "react";
import { QueryContent, type QueryState } from "../feedback/QueryContent";
import { ScrollContent } from "./ScrollContent";
import { StackScreen, type StackScreenProps } from "./StackScreen";

interface QueryScreenProps<Data> extends Pick<StackScreenProps, "title" | "isModal"> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Returns a whole screen. */
  children: (data: Data) => ReactElement;
}

/** Shows a query's loading, error or offline state until a screen that cannot mount without its data can. */
export function QueryScreen<Data>({ query, skeleton, children, ...screenProps }: QueryScreenProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <StackScreen {...screenProps}>
      <ScrollContent>
        <QueryContent query={query} skeleton={skeleton}>
          {children}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
