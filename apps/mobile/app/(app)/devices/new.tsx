export { NewDeviceScreen as default } from "@/lib/features/devices/NewDeviceScreen";
