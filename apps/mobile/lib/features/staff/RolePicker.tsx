import type { Role } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { ROLE_LABELS } from "@/lib/session";
import { ListRow, RowGroup, SectionHeader, type IconName } from "@/lib/ui";
import { ROLE_DESCRIPTIONS } from "./member-text";

const ROLE_OPTIONS: { role: Role; icon: IconName }[] = [
  { role: "staff", icon: "key-outline" },
  { role: "admin", icon: "shield-checkmark-outline" },
];

interface RolePickerProps {
  value: Role;
  /** Not called for the selected role. */
  onChange: (role: Role) => void;
  isWrite?: boolean;
}

export function RolePicker({ value, onChange, isWrite }: RolePickerProps): ReactElement {
  return (
    <>
      <SectionHeader variant="overline" title="Role" />
      <RowGroup label="Role">
        {ROLE_OPTIONS.map(({ role, icon }) => {
          const isSelected = role === value;
          return (
            <ListRow
              key={role}
              icon={icon}
              tone={isSelected ? "primary" : "neutral"}
              title={ROLE_LABELS[role]}
              titleColor={isSelected ? "primary" : undefined}
              subtitle={ROLE_DESCRIPTIONS[role]}
              trailingIcon={isSelected ? "checkmark-circle" : "ellipse-outline"}
              accessibility={{ role: "radio", "aria-checked": isSelected }}
              isWrite={isWrite}
              onPress={() => !isSelected && onChange(role)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
