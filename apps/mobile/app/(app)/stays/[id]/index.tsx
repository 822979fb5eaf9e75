export { StayScreen as default } from "@/lib/features/stays/StayScreen";
