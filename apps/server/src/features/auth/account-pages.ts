import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, newPasswordSchema } from "@innlatch/contracts";
import { z } from "zod";
import { createMessagePage, renderHero, type WebPage } from "../../web-pages/layout";
import { compileTemplate } from "../../web-pages/templates";

const APP_URL = "innlatch://";

export const ACCOUNT_PAGE_ROUTE_OPTIONS = {
  config: { access: "public" },
  schema: { hide: true, params: z.object({ token: z.string() }) },
} as const;

const passwordFormSchema = z
  .object({ password: newPasswordSchema, confirmation: z.string("Type the password again.") })
  .refine((form) => form.confirmation === form.password, {
    path: ["confirmation"],
    error: "The two passwords didn't match. Type them again.",
  });

type PasswordFormErrors = Partial<Record<keyof z.infer<typeof passwordFormSchema>, string[]>>;

export function parsePasswordForm(body: unknown): { password: string } | { errors: PasswordFormErrors } {
  const result = passwordFormSchema.safeParse(body ?? {});
  return result.success ? result.data : { errors: z.flattenError(result.error).fieldErrors };
}

const renderPasswordField = compileTemplate<{ name: string; label: string; hint?: string; error?: string }>(/* html */ `
  <div class="field">
    <label for="<%= it.name %>"><%= it.label %></label>
    <input id="<%= it.name %>" name="<%= it.name %>" type="password" autocomplete="new-password" required
      minlength="${MIN_PASSWORD_LENGTH}" maxlength="${MAX_PASSWORD_LENGTH}" aria-invalid="<%= Boolean(it.error) %>"
      <% if (it.error ?? it.hint) { %>aria-describedby="<%= it.name %>-description"<% } %>>
    <% if (it.error) { %>
      <p id="<%= it.name %>-description" class="field-error" role="alert"><%= it.error %></p>
    <% } else if (it.hint) { %>
      <p id="<%= it.name %>-description" class="caption"><%= it.hint %></p>
    <% } %>
  </div>
`);

export function renderPasswordFields(errors: PasswordFormErrors = {}): string {
  const hint = `At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`;
  return [
    renderPasswordField({ name: "password", label: "New password", hint, error: errors.password?.[0] }),
    renderPasswordField({ name: "confirmation", label: "Repeat password", error: errors.confirmation?.[0] }),
  ].join("");
}

interface AccountForm {
  overline: string;
  heading: string;
  email: string;
  introduction: string;
  /** HTML from renderPasswordFields, or an empty string. */
  fields: string;
  submitLabel: string;
}

// The hidden username lets a password manager store the password under the right account.
const renderForm = compileTemplate<AccountForm>(/* html */ `
  <form class="card stack" method="post">
    <p class="muted"><%= it.introduction %></p>
    <input hidden readonly autocomplete="username" value="<%= it.email %>">
    <%~ it.fields %>
    <button class="button"><%= it.submitLabel %></button>
  </form>
`);

export function createAccountFormPage(form: AccountForm): WebPage {
  return { title: form.heading, body: renderHero({ ...form, caption: form.email }) + renderForm(form) };
}

export function createAccountSuccessPage(heading: string, message: string): WebPage {
  const link = { label: "Open Innlatch", url: APP_URL };
  return createMessagePage({ iconName: "checkmark", tone: "success", heading, message, link });
}
