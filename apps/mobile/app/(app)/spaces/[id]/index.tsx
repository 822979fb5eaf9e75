export { SpaceScreen as default } from "@/lib/features/spaces/SpaceScreen";
