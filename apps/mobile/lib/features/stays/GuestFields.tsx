import type { ReactElement } from "react";
import { FormTextField } from "@/lib/ui";
import type { StayForm } from "./use-stay-form";

/** Autofill is off, because it would offer the staff member's own details. */
export function GuestFields({ form }: { form: StayForm }): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="guestName"
        label="Guest name"
        kind="name"
        icon="person-outline"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("guestPhone")}
      />
      <FormTextField
        control={form.control}
        name="guestPhone"
        label="Phone"
        kind="phone"
        icon="call-outline"
        autoComplete="off"
      />
      <FormTextField
        control={form.control}
        name="guestEmail"
        label="E-mail (optional)"
        placeholder="name@example.com"
        kind="email"
        icon="mail-outline"
        autoComplete="off"
        enterKeyHint="done"
      />
    </>
  );
}
