export { PropertySettingsScreen as default } from "@/lib/features/properties/PropertySettingsScreen";
