import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { DeleteAccountButton } from "@/lib/features/data-deletion/DeleteAccountButton";
import { ROLE_LABELS, selectProperty, signOut, useAccount, useAccountQuery, useSessionStore } from "@/lib/session";
import { SPACING } from "@/lib/theme";
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  InlineNotice,
  ListRow,
  LogoHeader,
  MenuRow,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  StatusPill,
} from "@/lib/ui";
import { useReturnOnBackPress } from "./use-return-on-back-press";

function NoPropertyState({ canCreateProperty }: { canCreateProperty: boolean }): ReactElement {
  if (!canCreateProperty) {
    return (
      <EmptyState
        isCompact
        icon="business-outline"
        title="No property yet"
        message="Ask your hotel's admin to invite you."
      />
    );
  }
  return (
    <RowGroup>
      <ListRow icon="business-outline" title="Name your property" subtitle="And set its check-in time" />
      <ListRow icon="bed-outline" title="Add rooms and locks" subtitle="A whole floor of rooms at once" />
      <ListRow icon="key-outline" title="Welcome your first guest" subtitle="With a keycode for their door" />
    </RowGroup>
  );
}

export function PropertyPickerScreen(): ReactElement {
  const { user, members } = useAccount();
  const notice = useSessionStore((state) => state.notice);
  const previousPropertyId = useSessionStore((state) => state.previousPropertyId);
  const previousMember = members.find((member) => member.propertyId === previousPropertyId);
  useAccountQuery();
  useReturnOnBackPress(previousMember?.propertyId);

  const hasProperties = members.length > 0;
  const header = previousMember && (
    <Row style={styles.navigation}>
      <IconButton icon="close" label="Close" onPress={() => selectProperty(previousMember.propertyId)} />
    </Row>
  );

  return (
    <Screen header={header}>
      <ScrollContent isRefreshable>
        <LogoHeader
          title={hasProperties ? "Choose a property" : "Welcome to Innlatch"}
          subtitle={`Signed in as ${user.email}`}
          style={[styles.logo, header === undefined && styles.leadingLogo]}
        />
        {notice !== null && <InlineNotice tone="warning" message={notice} />}
        {hasProperties ? (
          <RowGroup>
            {members.map((member) => (
              <MenuRow
                key={member.id}
                icon="business-outline"
                title={member.propertyName}
                subtitle={ROLE_LABELS[member.role]}
                trailing={member === previousMember && <StatusPill label="Current" tone="primary" />}
                onPress={() => selectProperty(member.propertyId)}
              />
            ))}
          </RowGroup>
        ) : (
          <NoPropertyState canCreateProperty={user.canCreateProperty} />
        )}
        <Column justify="flex-end" style={styles.actions}>
          {user.canCreateProperty && (
            <Button
              variant={hasProperties ? "tonal" : "primary"}
              icon="add"
              label={hasProperties ? "Add another property" : "Set up your property"}
              isWrite
              onPress={() => router.push("/properties/new")}
            />
          )}
          <Row gap="lg" justify="center" isWrapping>
            <Button variant="text" label="Sign out" onPress={signOut} />
            {!hasProperties && <DeleteAccountButton />}
          </Row>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  navigation: { padding: SPACING.sm },
  logo: { paddingBottom: SPACING.gap },
  leadingLogo: { paddingTop: 2 * SPACING.xl },
  actions: { flexGrow: 1 },
});
