import { registerAuthRoutes } from "../features/auth/auth-routes";
import { registerCommandRoutes } from "../features/commands/command-routes";
import { registerDeviceRoutes } from "../features/devices/device-routes";
import { registerEarlyRequestRoutes } from "../features/early-requests/early-request-routes";
import { registerGatewayRoutes } from "../features/gateways/gateway-routes";
import { registerHealthRoutes } from "../features/health/health-routes";
import { registerKeycodeRoutes } from "../features/keycodes/keycode-routes";
import { registerMessageRoutes } from "../features/messages/message-routes";
import { registerOperationRoutes } from "../features/operations/operation-routes";
import { registerPropertyRoutes } from "../features/properties/property-routes";
import { registerSpaceRoutes } from "../features/spaces/space-routes";
import { registerStayRoutes } from "../features/stays/stay-routes";
import { registerStreamRoutes } from "../features/stream/stream-routes";
import type { ServerContext } from "../server-context";
import type { HttpApp } from "./http-app";

export function registerRoutes(app: HttpApp, context: ServerContext): void {
  registerHealthRoutes(app, context);
  registerAuthRoutes(app, context);
  registerPropertyRoutes(app, context);
  registerSpaceRoutes(app, context);
  registerDeviceRoutes(app, context);
  registerCommandRoutes(app, context);
  registerGatewayRoutes(app, context);
  registerStayRoutes(app, context);
  registerEarlyRequestRoutes(app, context);
  registerKeycodeRoutes(app, context);
  registerMessageRoutes(app, context);
  registerOperationRoutes(app, context);
  registerStreamRoutes(app, context);
}
