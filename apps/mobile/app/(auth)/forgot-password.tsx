export { ForgotPasswordScreen as default } from "@/lib/features/auth/ForgotPasswordScreen";
