export { SignInScreen as default } from "@/lib/features/auth/SignInScreen";
