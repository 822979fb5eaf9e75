export { LinkedHistoryScreen as default } from "@/lib/features/history/HistoryScreen";
