import { useState, type ReactElement } from "react";
import { apiClient, useApiMutation } from "@/lib/api";
import { closeDeletedProperty, useProperty } from "@/lib/session";
import { matchesName } from "@/lib/text";
import { ConfirmSheet, ListRow, RowGroup, runAfterSheetsClose, SectionHeader, TextField } from "@/lib/ui";

export function DeletePropertySection(): ReactElement {
  const property = useProperty();
  const [isOpen, setIsOpen] = useState(false);
  const [typedName, setTypedName] = useState("");
  const mutation = useApiMutation({
    sendRequest: () => apiClient.delete(`/properties/${property.id}`),
    invalidates: [],
    successMessage: `${property.name} deleted`,
    hasInlineError: true,
    onSuccess() {
      setIsOpen(false);
      runAfterSheetsClose(() => closeDeletedProperty(property.id));
    },
  });

  function openSheet(): void {
    mutation.reset();
    setTypedName("");
    setIsOpen(true);
  }

  return (
    <>
      <SectionHeader variant="overline" title="Remove from Innlatch" />
      <RowGroup>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete property"
          titleColor="danger"
          isWrite
          onPress={openSheet}
        />
      </RowGroup>
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`Delete ${property.name}?`}
        message="Everyone loses access to its rooms, stays and history, and its gateway is disconnected. This can't be undone."
        isDestructive
        error={mutation.error}
        confirm={{
          label: "Delete property",
          isDisabled: !matchesName(typedName, property.name),
          isLoading: mutation.isPending,
          onPress: () => mutation.mutate(),
        }}
      >
        <TextField
          label="Type the property's name to confirm"
          kind="name"
          value={typedName}
          onChangeText={setTypedName}
        />
      </ConfirmSheet>
    </>
  );
}
