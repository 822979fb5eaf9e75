export { ProfileScreen as default } from "@/lib/features/settings/ProfileScreen";
