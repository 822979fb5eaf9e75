export { EditSpaceScreen as default } from "@/lib/features/spaces/EditSpaceScreen";
