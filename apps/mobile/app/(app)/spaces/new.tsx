export { NewSpaceScreen as default } from "@/lib/features/spaces/NewSpaceScreen";
