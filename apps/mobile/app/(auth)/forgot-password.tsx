export { PasswordResetRequestScreen as default } from "@/lib/features/auth/PasswordResetRequestScreen";
