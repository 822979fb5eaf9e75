import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { sendPage, type WebPage } from "../../web-pages/layout";
import { registerPageRoutes } from "../../web-pages/page-routes";
import {
  ACCOUNT_PAGE_ROUTE_OPTIONS,
  createAccountFormPage,
  createAccountSuccessPage,
  parsePasswordForm,
  renderPasswordFields,
} from "./account-pages";
import { getPasswordLinkUser, PASSWORD_PAGE_PATH, resetPassword } from "./password-service";
import type { UserRow } from "./user-repository";

const ROUTE_PATH = `${PASSWORD_PAGE_PATH}/:token`;
const INVALID_LINK_MESSAGE =
  "It has expired or has already been used. For a new one, tap “Forgot password?” in the Innlatch app.";

function createPasswordPage({ email, passwordHash }: UserRow, fields: string): WebPage {
  const isFirstPassword = passwordHash === null;
  return createAccountFormPage({
    overline: "Innlatch",
    heading: isFirstPassword ? "Set your password" : "Reset your password",
    email,
    introduction: isFirstPassword
      ? "You'll use it with this e-mail address to sign in to the Innlatch app."
      : "Saving a new password signs you out of Innlatch on every phone.",
    fields,
    submitLabel: "Save password",
  });
}

export function registerPasswordPageRoutes(app: HttpApp, { database }: ServerContext): void {
  registerPageRoutes(app, { invalidLinkMessage: INVALID_LINK_MESSAGE }, (pages) => {
    pages.get(ROUTE_PATH, ACCOUNT_PAGE_ROUTE_OPTIONS, async (request, reply) => {
      const user = await getPasswordLinkUser(database, request.params.token);
      return sendPage(reply, createPasswordPage(user, renderPasswordFields()));
    });

    pages.post(ROUTE_PATH, ACCOUNT_PAGE_ROUTE_OPTIONS, async (request, reply) => {
      const user = await getPasswordLinkUser(database, request.params.token);
      const form = parsePasswordForm(request.body);
      if ("errors" in form) {
        return sendPage(reply.code(422), createPasswordPage(user, renderPasswordFields(form.errors)));
      }
      await resetPassword(database, request.params.token, form.password);
      const message = `Sign in to the Innlatch app with ${user.email} and your new password.`;
      return sendPage(reply, createAccountSuccessPage("Password saved", message));
    });
  });
}
