export { TemplatesScreen as default } from "@/lib/features/templates/TemplatesScreen";
