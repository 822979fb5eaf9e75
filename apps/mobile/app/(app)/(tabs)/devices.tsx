export { DevicesScreen as default } from "@/lib/features/devices/DevicesScreen";
