export { SpacesScreen as default } from "@/lib/features/spaces/SpacesScreen";
