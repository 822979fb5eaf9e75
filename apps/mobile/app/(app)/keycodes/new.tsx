export { IssueKeycodeScreen as default } from "@/lib/features/keycodes/IssueKeycodeScreen";
