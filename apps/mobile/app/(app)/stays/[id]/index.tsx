export { StayDetailScreen as default } from "@/lib/features/stays/StayDetailScreen";
