import { zodResolver } from "@hookform/resolvers/zod";
import { changePasswordBodySchema, MIN_PASSWORD_LENGTH, type ChangePasswordBody } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { apiClient, setFormErrors, useApiMutation } from "@/lib/api";
import { goBack } from "@/lib/navigation/go-back";
import { FormScreen, FormTextField, InlineNotice } from "@/lib/ui";

export function ChangePasswordScreen(): ReactElement {
  const form = useForm({
    resolver: zodResolver(changePasswordBodySchema),
    defaultValues: { currentPassword: "", newPassword: "" },
  });
  const mutation = useApiMutation({
    sendRequest: (body: ChangePasswordBody) => apiClient.post("/me/password", body),
    invalidates: [],
    successMessage: "Password changed",
    hasInlineError: true,
    onError: (error) => setFormErrors(form, error),
    onSuccess: goBack,
  });
  const submitForm = form.handleSubmit((body) => mutation.mutate(body));

  return (
    <FormScreen
      title="Change password"
      mutation={mutation}
      isDirty={form.formState.isDirty}
      errorMessage={form.formState.errors.root?.message}
      submit={{ label: "Save password", onPress: submitForm }}
    >
      <FormTextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        kind="password"
        icon="lock-closed-outline"
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label="New password"
        kind="password"
        icon="key-outline"
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <InlineNotice message="You stay signed in on this phone, and are signed out everywhere else." />
    </FormScreen>
  );
}
