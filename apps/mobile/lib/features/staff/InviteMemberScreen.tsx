import { zodResolver } from "@hookform/resolvers/zod";
import {
  INVITATION_LIFETIME_DAYS,
  inviteMemberBodySchema,
  type InviteMemberBody,
  type PropertyMember,
} from "@innlatch/contracts";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { apiClient, setFormErrors, useApiMutation } from "@/lib/api";
import { goBack } from "@/lib/navigation/go-back";
import { FormScreen, FormTextField, Text } from "@/lib/ui";
import { RolePicker } from "./RolePicker";

const DEFAULT_VALUES: InviteMemberBody = { name: "", email: "", role: "staff" };

export function InviteMemberScreen(): ReactElement {
  const form = useForm({ resolver: zodResolver(inviteMemberBodySchema), defaultValues: DEFAULT_VALUES });
  const mutation = useApiMutation({
    sendRequest: (body: InviteMemberBody) => apiClient.post<PropertyMember>("/members", body),
    invalidates: ["members", "operations"],
    successMessage: (member) => `Sending an invitation to ${member.name}`,
    hasInlineError: true,
    onError: (error) => setFormErrors(form, error, { member_exists: "email" }),
    onSuccess: goBack,
  });

  return (
    <FormScreen
      title="Invite staff"
      mutation={mutation}
      isDirty={form.formState.isDirty}
      errorMessage={form.formState.errors.root?.message}
      submit={{ label: "Send invitation", onPress: form.handleSubmit((body) => mutation.mutate(body)) }}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        kind="name"
        icon="person-outline"
        placeholder="First and last name"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        kind="email"
        icon="mail-outline"
        placeholder="name@example.com"
        autoComplete="off"
      />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RolePicker value={field.value} onChange={field.onChange} />}
      />
      <Text variant="caption" color="muted">
        They get a link by e-mail, valid for {INVITATION_LIFETIME_DAYS} days.
      </Text>
    </FormScreen>
  );
}
