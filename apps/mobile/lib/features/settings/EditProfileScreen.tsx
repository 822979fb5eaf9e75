import { zodResolver } from "@hookform/resolvers/zod";
import { updateProfileBodySchema, type UpdateProfileBody } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { apiClient, setFormErrors, useApiMutation } from "@/lib/api";
import { goBack } from "@/lib/navigation/go-back";
import { useAccount } from "@/lib/session";
import { Card, EmailAddress, FormScreen, FormTextField, Text } from "@/lib/ui";

function SignInAddressCard({ email }: { email: string }): ReactElement {
  return (
    <Card gap="none">
      <Text variant="bodyStrong">You sign in with</Text>
      <EmailAddress email={email} color="muted" />
    </Card>
  );
}

export function EditProfileScreen(): ReactElement {
  const { user } = useAccount();
  const form = useForm({ resolver: zodResolver(updateProfileBodySchema), defaultValues: { name: user.name } });
  const { isDirty, errors } = form.formState;
  const mutation = useApiMutation({
    sendRequest: (body: UpdateProfileBody) => apiClient.patch("/me", body),
    invalidates: ["members", "operations"],
    successMessage: "Profile saved",
    hasInlineError: true,
    onError: (error) => setFormErrors(form, error),
    onSuccess: goBack,
  });

  return (
    <FormScreen
      title="Profile"
      mutation={mutation}
      isDirty={isDirty}
      errorMessage={errors.root?.message}
      submit={{ label: "Save", isDisabled: !isDirty, onPress: form.handleSubmit((body) => mutation.mutate(body)) }}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        kind="name"
        icon="person-outline"
        autoComplete="name"
        hint="Your colleagues see this name in the history."
      />
      <SignInAddressCard email={user.email} />
    </FormScreen>
  );
}
