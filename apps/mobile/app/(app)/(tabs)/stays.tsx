export { StaysScreen as default } from "@/lib/features/stays/StaysScreen";
