export { UserSettingsScreen as default } from "@/lib/features/settings/UserSettingsScreen";
