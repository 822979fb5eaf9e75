export { PropertyPickerScreen as default } from "@/lib/features/properties/PropertyPickerScreen";
