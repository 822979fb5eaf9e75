export { CreatePropertyScreen as default } from "@/lib/features/properties/CreatePropertyScreen";
