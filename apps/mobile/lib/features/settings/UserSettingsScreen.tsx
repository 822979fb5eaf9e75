import Constants from "expo-constants";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { NotificationSettingsRow } from "@/lib/features/alerts/NotificationSettingsRow";
import { DataDeletionRow } from "@/lib/features/data-deletion/DataDeletionRow";
import { signOut, useAccount } from "@/lib/session";
import { setAppearancePreference, useAppearanceStore } from "@/lib/theme";
import {
  Avatar,
  Button,
  ConfirmSheet,
  MenuRow,
  RowGroup,
  runAfterSheetsClose,
  ScrollContent,
  SectionHeader,
  SegmentedControl,
  StackScreen,
  Text,
} from "@/lib/ui";
import { AppLockRow } from "./AppLockRow";

const APPEARANCE_OPTIONS = [
  { value: "system", label: "Automatic" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

function SignOutButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function confirmSignOut(): void {
    setIsOpen(false);
    runAfterSheetsClose(signOut);
  }

  return (
    <>
      <Button variant="danger" icon="log-out-outline" label="Sign out" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Sign out?"
        message="The hotel's data is removed from this phone, and you stop getting its alerts."
        isDestructive
        confirm={{ label: "Sign out", isWrite: false, onPress: confirmSignOut }}
      />
    </>
  );
}

export function UserSettingsScreen(): ReactElement {
  const { user } = useAccount();
  const appearance = useAppearanceStore((state) => state.preference);

  return (
    <StackScreen title="Settings">
      <ScrollContent>
        <RowGroup>
          <MenuRow
            leading={<Avatar name={user.name} isProminent />}
            title={user.name}
            subtitle={user.email}
            subtitleLineCount={1}
            onPress={() => router.push("/settings/profile")}
          />
        </RowGroup>

        <SectionHeader variant="overline" title="Appearance" />
        <SegmentedControl
          role="radio"
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearancePreference}
        />

        <SectionHeader variant="overline" title="This phone" />
        <RowGroup>
          <NotificationSettingsRow />
          <AppLockRow />
        </RowGroup>

        <SectionHeader variant="overline" title="Your account" />
        <RowGroup>
          <MenuRow
            icon="lock-closed-outline"
            title="Change password"
            subtitle="Signs out your other phones"
            isWrite
            onPress={() => router.push("/settings/password")}
          />
          <DataDeletionRow />
        </RowGroup>

        <SignOutButton />
        <Text variant="caption" color="muted" align="center">
          Innlatch {Constants.expoConfig?.version}
        </Text>
      </ScrollContent>
    </StackScreen>
  );
}
