export { ChangePasswordScreen as default } from "@/lib/features/settings/ChangePasswordScreen";
