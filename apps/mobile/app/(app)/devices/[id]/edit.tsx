export { EditDeviceScreen as default } from "@/lib/features/devices/EditDeviceScreen";
