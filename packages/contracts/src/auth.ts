import { z } from "zod";
import { accountEmailSchema, createRequiredTextSchema, idSchema } from "./primitives";

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_PERSON_NAME_LENGTH = 80;

export const roleSchema = z.enum(["admin", "staff"], "Choose a role.");
export type Role = z.infer<typeof roleSchema>;

/** One of the signed-in user's own active memberships. */
const membershipSchema = z.object({
  id: idSchema,
  userId: idSchema,
  propertyId: idSchema,
  propertyName: z.string(),
  role: roleSchema,
  name: z.string(),
  active: z.boolean(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const accountSchema = z.object({
  user: z.object({
    id: idSchema,
    email: z.string(),
    name: z.string(),
    canCreateProperty: z.boolean(),
    /** Whether a data deletion request awaits an admin's confirmation at any property. */
    hasDeletionRequest: z.boolean(),
  }),
  members: z.array(membershipSchema),
});
export type Account = z.infer<typeof accountSchema>;

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signInBodySchema = z.object({
  email: accountEmailSchema,
  password: z
    .string("Enter your password.")
    .min(1, "Enter your password.")
    .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
});
export type SignInBody = z.infer<typeof signInBodySchema>;

export const signInResponseSchema = accountSchema.extend(tokenPairSchema.shape);
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const forgotPasswordBodySchema = z.object({ email: accountEmailSchema });
export type ForgotPasswordBody = z.infer<typeof forgotPasswordBodySchema>;

export const newPasswordSchema = z
  .string("Enter a password.")
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const changePasswordBodySchema = z.object({
  currentPassword: signInBodySchema.shape.password,
  newPassword: newPasswordSchema,
});
export type ChangePasswordBody = z.infer<typeof changePasswordBodySchema>;

export const updateProfileBodySchema = z.object({
  name: createRequiredTextSchema(MAX_PERSON_NAME_LENGTH, "Enter your name."),
});
export type UpdateProfileBody = z.infer<typeof updateProfileBodySchema>;
