import type { ReactElement } from "react";
import { Column, ICON_BY_TONE, StatusLine } from "@/lib/ui";
import type { RequestCheck } from "./request-checks";

export function RequestCheckList({ checks }: { checks: readonly RequestCheck[] }): ReactElement {
  return (
    <Column gap="xs">
      {checks.map(({ text, tone }, index) => (
        <StatusLine key={index} icon={ICON_BY_TONE[tone]} iconColor={tone} label={text} />
      ))}
    </Column>
  );
}
