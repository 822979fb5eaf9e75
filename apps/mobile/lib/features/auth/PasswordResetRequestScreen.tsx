import { zodResolver } from "@hookform/resolvers/zod";
import { forgotPasswordBodySchema, type ForgotPasswordBody } from "@innlatch/contracts";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { apiClient, setFormErrors, useApiMutation } from "@/lib/api";
import { goBack } from "@/lib/navigation/go-back";
import { Button, EmptyState, FormScreen, FormTextField, IconHalo, ScrollContent, StackScreen, Text } from "@/lib/ui";

const TITLE = "Forgot password";

export function PasswordResetRequestScreen(): ReactElement {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const form = useForm({ resolver: zodResolver(forgotPasswordBodySchema), defaultValues: { email } });
  const mutation = useApiMutation({
    sendRequest: (body: ForgotPasswordBody) => apiClient.post("/auth/forgot", body),
    invalidates: [],
    hasInlineError: true,
    onError: (error) => setFormErrors(form, error),
  });
  const submitForm = form.handleSubmit((body) => mutation.mutate(body));

  if (mutation.isSuccess) {
    const footer = (
      <>
        <Button label="Back to sign in" onPress={goBack} />
        <Button variant="text" label="No e-mail? Try again" onPress={mutation.reset} />
      </>
    );
    return (
      <StackScreen title={TITLE} footer={footer}>
        <ScrollContent>
          <EmptyState
            icon="mail-open-outline"
            title="Check your inbox"
            message={`If ${mutation.variables.email} has an account, a link is on its way. It works for one hour.`}
          />
        </ScrollContent>
      </StackScreen>
    );
  }
  return (
    <FormScreen
      title={TITLE}
      isModal={false}
      mutation={mutation}
      isDirty={false}
      errorMessage={form.formState.errors.root?.message}
      submit={{ label: "Send reset link", onPress: submitForm }}
    >
      <IconHalo icon="lock-open-outline" />
      <Text color="muted" align="center">
        Enter the address you sign in with to get a link for a new password.
      </Text>
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        kind="email"
        icon="mail-outline"
        placeholder="name@example.com"
        autoComplete="username"
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
    </FormScreen>
  );
}
