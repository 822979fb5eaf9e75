import { useState, type ReactElement } from "react";
import { apiClient, useApiMutation } from "@/lib/api";
import { signOut } from "@/lib/session";
import { Button, ConfirmSheet, runAfterSheetsClose } from "@/lib/ui";

/** For a user without a property, who cannot open Settings and has no admin to confirm a request. */
export function DeleteAccountButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useApiMutation({
    sendRequest: () => apiClient.delete("/me"),
    invalidates: [],
    successMessage: "Your account has been deleted",
    onSuccess() {
      setIsOpen(false);
      runAfterSheetsClose(signOut);
    },
  });

  return (
    <>
      <Button variant="text" label="Delete my account" isWrite onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Delete your account?"
        message="Your name, e-mail address and password are erased straight away. This can't be undone."
        isDestructive
        confirm={{ label: "Delete account", isLoading: mutation.isPending, onPress: () => mutation.mutate() }}
      />
    </>
  );
}
