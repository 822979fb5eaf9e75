import { zodResolver } from "@hookform/resolvers/zod";
import { signInBodySchema } from "@innlatch/contracts";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { getErrorMessage, hasErrorCode } from "@/lib/api";
import { signIn, useSessionStore } from "@/lib/session";
import { SPACING } from "@/lib/theme";
import {
  Button,
  ErrorNotice,
  FormTextField,
  InlineNotice,
  LogoHeader,
  playHaptic,
  Screen,
  ScrollContent,
} from "@/lib/ui";

export function SignInScreen(): ReactElement {
  const notice = useSessionStore((state) => state.notice);
  const form = useForm({ resolver: zodResolver(signInBodySchema), defaultValues: { email: "", password: "" } });
  const mutation = useMutation({ mutationFn: signIn, onError: () => playHaptic("failure") });
  const submitForm = form.handleSubmit((body) => mutation.mutate(body));

  return (
    <Screen>
      <ScrollContent>
        <LogoHeader
          title="Innlatch"
          titleVariant="headline"
          subtitle="Keys and rooms, ready for every guest"
          style={styles.brand}
        />
        {notice !== null && mutation.isIdle && <InlineNotice tone="warning" message={notice} />}
        <FormTextField
          control={form.control}
          name="email"
          label="E-mail"
          kind="email"
          icon="mail-outline"
          placeholder="name@example.com"
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <FormTextField
          control={form.control}
          name="password"
          label="Password"
          kind="password"
          icon="lock-closed-outline"
          autoComplete="current-password"
          enterKeyHint="go"
          isInvalid={hasErrorCode(mutation.error, "invalid_credentials")}
          onSubmitEditing={() => void submitForm()}
        />
        <ErrorNotice message={mutation.error && getErrorMessage(mutation.error)} />
        <Button label="Sign in" isLoading={mutation.isPending} onPress={submitForm} />
        <Button
          variant="text"
          label="Forgot password?"
          onPress={() => router.push({ pathname: "/forgot-password", params: { email: form.getValues("email") } })}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: 2 * SPACING.xl, paddingBottom: SPACING.lg },
});
