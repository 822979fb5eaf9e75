export { DeviceGuestsScreen as default } from "@/lib/features/access/DeviceGuestsScreen";
