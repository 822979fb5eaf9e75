export { NewStayScreen as default } from "@/lib/features/stays/NewStayScreen";
