export { EditProfileScreen as default } from "@/lib/features/settings/EditProfileScreen";
