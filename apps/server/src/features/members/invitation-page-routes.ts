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
} from "../auth/account-pages";
import { acceptInvitation, getOpenInvitation, type OpenInvitation } from "./invitation-acceptance";
import { INVITATION_PAGE_PATH, ROLE_PHRASES } from "./invitation-job";

const ROUTE_PATH = `${INVITATION_PAGE_PATH}/:token`;
const INVALID_LINK_MESSAGE =
  "If you've already accepted, sign in to the Innlatch app. Otherwise, ask your hotel's admin for a new invitation.";

function createInvitationPage({ member, propertyName, hasAccount }: OpenInvitation, passwordFields: string): WebPage {
  const nextStep = hasAccount
    ? "You already have an Innlatch account, so your password stays the same."
    : "Choose a password for the Innlatch app.";
  return createAccountFormPage({
    overline: propertyName,
    heading: "Join the team",
    email: member.invitedEmail,
    introduction: `Hi ${member.name}, you're invited as ${ROLE_PHRASES[member.role]}. ${nextStep}`,
    fields: hasAccount ? "" : passwordFields,
    submitLabel: "Accept invitation",
  });
}

function createAcceptedPage({ member, propertyName, hasAccount }: OpenInvitation): WebPage {
  return createAccountSuccessPage(
    `Welcome to ${propertyName}`,
    hasAccount
      ? "It's now one of your properties. In the Innlatch app, open More and tap Switch."
      : `Sign in to the Innlatch app with ${member.invitedEmail} and your new password.`,
  );
}

export function registerInvitationPageRoutes(app: HttpApp, { database }: ServerContext): void {
  registerPageRoutes(app, { invalidLinkMessage: INVALID_LINK_MESSAGE }, (pages) => {
    pages.get(ROUTE_PATH, ACCOUNT_PAGE_ROUTE_OPTIONS, async (request, reply) => {
      const invitation = await getOpenInvitation(database, request.params.token);
      return sendPage(reply, createInvitationPage(invitation, renderPasswordFields()));
    });

    pages.post(ROUTE_PATH, ACCOUNT_PAGE_ROUTE_OPTIONS, async (request, reply) => {
      const invitation = await getOpenInvitation(database, request.params.token);
      const form = invitation.hasAccount ? null : parsePasswordForm(request.body);
      if (form !== null && "errors" in form) {
        return sendPage(reply.code(422), createInvitationPage(invitation, renderPasswordFields(form.errors)));
      }
      await acceptInvitation(database, invitation, form?.password ?? null);
      return sendPage(reply, createAcceptedPage(invitation));
    });
  });
}
