export { MemberScreen as default } from "@/lib/features/staff/MemberScreen";
