export { ChangeStayScreen as default } from "@/lib/features/stays/ChangeStayScreen";
