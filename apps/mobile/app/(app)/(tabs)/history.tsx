export { HistoryScreen as default } from "@/lib/features/history/HistoryScreen";
