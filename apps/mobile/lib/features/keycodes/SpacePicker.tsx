import type { KeycodeOptions, KeycodeSpace } from "@innlatch/contracts";
import { formatSpaceName } from "@innlatch/domain";
import type { ReactElement } from "react";
import { useProperty } from "@/lib/session";
import { Chip, ChipRow, FieldError, InlineNotice, SectionHeader } from "@/lib/ui";
import { getSpaceChoice, listSpaceNotices } from "./space-choices";

interface SpacePickerProps {
  options: KeycodeOptions;
  value: readonly string[];
  onChange: (spaceIds: string[]) => void;
  errorMessage?: string;
}

export function SpacePicker({ options, value, onChange, errorMessage }: SpacePickerProps): ReactElement {
  const property = useProperty();

  function setSpaceListed(spaceId: string, isListed: boolean): void {
    onChange(options.spaces.map(({ id }) => id).filter((id) => (id === spaceId ? isListed : value.includes(id))));
  }

  function renderChip(space: KeycodeSpace): ReactElement {
    const { isSelected, isDecidedByGrants } = getSpaceChoice(options.stay, space, value);
    const unselectedIcon = isDecidedByGrants ? "ban" : "add";
    return (
      <Chip
        key={space.id}
        role="checkbox"
        label={formatSpaceName(space)}
        icon={isSelected ? "checkmark" : unselectedIcon}
        isSelected={isSelected}
        isDisabled={isDecidedByGrants}
        onPress={() => setSpaceListed(space.id, !isSelected)}
      />
    );
  }

  return (
    <>
      <SectionHeader title="Opens" variant="overline" />
      <ChipRow label="Opens">{options.spaces.map(renderChip)}</ChipRow>
      <FieldError message={errorMessage} />
      {listSpaceNotices(options, value, property).map((notice) => (
        <InlineNotice key={notice.icon} {...notice} />
      ))}
    </>
  );
}
