import { z } from "zod";
import { MAX_PERSON_NAME_LENGTH, roleSchema } from "./auth";
import { messageErrorSchema } from "./messages";
import { createPageSchema, createRequiredTextSchema, emailSchema, idSchema, instantSchema } from "./primitives";

export const INVITATION_LIFETIME_DAYS = 7;

const invitationSchema = z.object({
  status: z.enum(["queued", "sent", "failed", "expired"]),
  /** Why the e-mail was not sent. */
  error: messageErrorSchema.nullable(),
  expiresAt: instantSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

/** A member as the property's admins see it. */
export const propertyMemberSchema = z.object({
  id: idSchema,
  /** Null until the invitation is accepted, whether or not the address has an account, and after erasure. */
  userId: idSchema.nullable(),
  propertyId: idSchema,
  role: roleSchema,
  name: z.string(),
  /** Null only after erasure. */
  email: z.string().nullable(),
  active: z.boolean(),
  joinedAt: instantSchema.nullable(),
  /** Null once the invitation is accepted or cancelled. */
  invitation: invitationSchema.nullable(),
  deletionRequestedAt: instantSchema.nullable(),
});
export type PropertyMember = z.infer<typeof propertyMemberSchema>;

export const propertyMemberPageSchema = createPageSchema(propertyMemberSchema);

export const inviteMemberBodySchema = z.object({
  name: createRequiredTextSchema(MAX_PERSON_NAME_LENGTH, "Enter their name."),
  email: emailSchema,
  role: roleSchema,
});
export type InviteMemberBody = z.infer<typeof inviteMemberBodySchema>;

export const updateMemberBodySchema = z.object({ role: roleSchema, active: z.boolean("Choose on or off.") }).partial();
export type UpdateMemberBody = z.infer<typeof updateMemberBodySchema>;
