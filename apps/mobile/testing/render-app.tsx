import { renderAsync, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { AppProviders } from "@/lib/AppProviders";
import type { TestSession } from "./test-session";

const ROUTES_DIRECTORY = join(__dirname, "../app");

/** The paths are relative to the routes directory. */
export function listRouteFiles(): string[] {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: "utf8" }).filter((path) => path.endsWith(".tsx"));
}

/**
 * Builds what Metro's require.context returns. expo-router's renderRouter is not used, because it turns on fake
 * timers and replaces reanimated with a mock that lacks useReducedMotion.
 */
function createRouteContext(): Parameters<typeof ExpoRoot>[0]["context"] {
  const keys = listRouteFiles().map((path) => `./${path}`);
  const resolve = (key: string): string => join(ROUTES_DIRECTORY, key);
  return Object.assign((key: string) => jest.requireActual<never>(resolve(key)), {
    id: "routes",
    keys: () => keys,
    resolve,
  });
}

/** Renders the whole app at `path` and waits for its first screen. */
export async function renderApp({ services }: Pick<TestSession, "services">, path = "/"): Promise<void> {
  await renderAsync(
    <AppProviders services={services}>
      <ExpoRoot context={createRouteContext()} location={path} />
    </AppProviders>,
  );
  await screen.findAllByRole("heading");
}
