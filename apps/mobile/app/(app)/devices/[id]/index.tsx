export { DeviceDetailScreen as default } from "@/lib/features/devices/DeviceDetailScreen";
