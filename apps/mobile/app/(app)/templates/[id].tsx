export { TemplateScreen as default } from "@/lib/features/templates/TemplateScreen";
