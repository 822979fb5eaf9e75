export { GatewayScreen as default } from "@/lib/features/gateway/GatewayScreen";
