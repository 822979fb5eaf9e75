export { IssuedKeycodeScreen as default } from "@/lib/features/keycodes/IssuedKeycodeScreen";
