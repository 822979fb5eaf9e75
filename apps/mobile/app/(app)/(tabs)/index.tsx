export { PropertyDashboardScreen as default } from "@/lib/features/dashboard/PropertyDashboardScreen";
