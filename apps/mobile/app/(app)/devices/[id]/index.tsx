export { DeviceScreen as default } from "@/lib/features/devices/DeviceScreen";
