export { AlertsScreen as default } from "@/lib/features/alerts/AlertsScreen";
