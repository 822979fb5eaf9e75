export { StaffScreen as default } from "@/lib/features/staff/StaffScreen";
