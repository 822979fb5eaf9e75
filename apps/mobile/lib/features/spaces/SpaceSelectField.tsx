import { formatSpaceName } from "@innlatch/domain";
import type { ReactElement } from "react";
import { useApiQuery } from "@/lib/api";
import { SelectField } from "@/lib/ui";
import { getSpaceIcon } from "./space-icon";
import { defineSpacesQuery } from "./space-queries";
import { formatDeviceSummary } from "./space-text";

interface SpaceSelectFieldProps {
  value: string;
  onChange: (spaceId: string) => void;
  errorMessage?: string;
}

export function SpaceSelectField(props: SpaceSelectFieldProps): ReactElement {
  const query = useApiQuery(defineSpacesQuery());
  const options = (query.data ?? []).map((space) => ({
    value: space.id,
    label: formatSpaceName(space),
    description: formatDeviceSummary(space),
    icon: getSpaceIcon(space),
  }));
  return (
    <SelectField
      label="Room or area"
      placeholder="Choose where it is"
      icon="bed-outline"
      query={query}
      options={options}
      {...props}
    />
  );
}
