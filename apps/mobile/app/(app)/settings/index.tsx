export { SettingsScreen as default } from "@/lib/features/settings/SettingsScreen";
