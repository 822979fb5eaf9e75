export { MoreScreen as default } from "@/lib/features/more/MoreScreen";
