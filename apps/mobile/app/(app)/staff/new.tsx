export { InviteMemberScreen as default } from "@/lib/features/staff/InviteMemberScreen";
