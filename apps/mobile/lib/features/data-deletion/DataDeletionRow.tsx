import { useState, type ReactElement } from "react";
import { apiClient, useApiMutation } from "@/lib/api";
import { useAccount, useIsAdmin } from "@/lib/session";
import { Button, ConfirmSheet, InlineNotice, ListRow, MenuRow } from "@/lib/ui";

export function DataDeletionRow(): ReactElement {
  const { user, members } = useAccount();
  const isAdmin = useIsAdmin();
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useApiMutation({
    sendRequest: (method: "POST" | "DELETE") => apiClient.request({ method, url: "/me/deletion-request" }),
    invalidates: ["members", "deletion_requests", "operations"],
    shouldAwaitRefetch: true,
    successMessage: (_account, method) => (method === "POST" ? "Request sent" : "Request withdrawn"),
    onSuccess: () => setIsOpen(false),
  });
  const confirmer = members.length > 1 ? "an admin of each property" : "an admin";

  return (
    <>
      {user.hasDeletionRequest ? (
        <ListRow
          icon="shield-outline"
          tone="warning"
          title="Deletion requested"
          subtitle="Waiting for an admin"
          trailing={
            <Button
              variant="text"
              label="Withdraw"
              isWrite
              isLoading={mutation.isPending}
              onPress={() => mutation.mutate("DELETE")}
            />
          }
        />
      ) : (
        <MenuRow
          icon="shield-outline"
          title="Request data deletion"
          subtitle="Erase your name and account"
          isWrite
          onPress={() => setIsOpen(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Request data deletion?"
        message={
          `Once ${confirmer} confirms, your name, e-mail address and account are erased for good. ` +
          "What you did stays in the history as “Deleted user”."
        }
        isDestructive
        confirm={{ label: "Send request", isLoading: mutation.isPending, onPress: () => mutation.mutate("POST") }}
      >
        {isAdmin && (
          <InlineNotice message="If you're the only admin, make someone else an admin or delete the property first." />
        )}
      </ConfirmSheet>
    </>
  );
}
