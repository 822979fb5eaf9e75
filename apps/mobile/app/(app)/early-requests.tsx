export { EarlyRequestsScreen as default } from "@/lib/features/early-requests/EarlyRequestsScreen";
