export { DashboardScreen as default } from "@/lib/features/dashboard/DashboardScreen";
