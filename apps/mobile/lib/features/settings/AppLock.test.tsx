import { act, fireEventAsync, renderAsync, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { AppProviders } from "@/lib/AppProviders";
import { setAppLockEnabled, useSessionStore } from "@/lib/session";
import { runAfterSheetsClose } from "@/lib/ui";
import { createSignedInSession } from "@/testing/test-session";
import { AppLock } from "./AppLock";
import { LOCK_GRACE_PERIOD_MS } from "./use-app-lock";

const LOCK_TITLE = "Innlatch is locked";
const COVER_LABEL = "Content hidden";

/** The returned `authenticate` mock fails unless a test says otherwise. */
async function renderLockedApp() {
  const { server, services } = await createSignedInSession();
  server.setHandler("POST /auth/logout", () => ({ body: {} }));
  const authenticate = jest.spyOn(services.biometrics, "authenticate").mockResolvedValue(false);
  setAppLockEnabled(true);
  jest.mocked(AppState.addEventListener).mockClear();
  await renderAsync(
    <AppProviders services={services}>
      <AppLock />
    </AppProviders>,
  );
  await waitFor(() => expect(authenticate).toHaveBeenCalledTimes(1));
  return { server, authenticate };
}

async function renderUnlockedApp() {
  const { authenticate } = await renderLockedApp();
  authenticate.mockResolvedValueOnce(true);
  await fireEventAsync.press(screen.getByRole("button", { name: "Unlock" }));
  await waitFor(() => expect(screen.queryByText(LOCK_TITLE)).toBeNull());
  return authenticate.mockClear();
}

async function changeAppState(appState, clockOffsetMs = 0) {
  const clock = jest.spyOn(Date, "now").mockReturnValue(new Date().getTime() + clockOffsetMs);
  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(appState)),
  );
  clock.mockRestore();
}

it("stays locked when authentication fails at launch", async () => {
  await renderLockedApp();

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

it("stays locked after a short time in the background if it was locked before", async () => {
  await renderLockedApp();

  await changeAppState("background");
  await changeAppState("active");

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

it("defers navigation and sheets until it is unlocked", async () => {
  const { authenticate } = await renderLockedApp();
  const openScreen = jest.fn();
  runAfterSheetsClose(openScreen);
  expect(openScreen).not.toHaveBeenCalled();

  authenticate.mockResolvedValueOnce(true);
  await fireEventAsync.press(screen.getByRole("button", { name: "Unlock" }));

  await waitFor(() => expect(openScreen).toHaveBeenCalledTimes(1));
});

it.each(["inactive", "background"])("covers the content when the app state becomes %s", async (appState) => {
  await renderUnlockedApp();

  await changeAppState(appState);

  expect(screen.getByLabelText(COVER_LABEL)).toBeOnTheScreen();
});

it("removes the cover without authentication after any time in the inactive state", async () => {
  const authenticate = await renderUnlockedApp();
  await changeAppState("inactive");

  await changeAppState("active", LOCK_GRACE_PERIOD_MS);

  expect(screen.queryByLabelText(COVER_LABEL)).toBeNull();
  expect(authenticate).not.toHaveBeenCalled();
});

it("does not cover the inactive app while the lock is disabled", async () => {
  await renderUnlockedApp();
  await act(async () => setAppLockEnabled(false));

  await changeAppState("inactive");

  expect(screen.queryByLabelText(COVER_LABEL)).toBeNull();
});

it("unlocks without authentication within the grace period", async () => {
  const authenticate = await renderUnlockedApp();
  await changeAppState("background");

  await changeAppState("active");

  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  expect(authenticate).not.toHaveBeenCalled();
});

it.each([LOCK_GRACE_PERIOD_MS, -LOCK_GRACE_PERIOD_MS])(
  "requires authentication when the clock moves by %i ms in the background",
  async (clockOffsetMs) => {
    const authenticate = await renderUnlockedApp();

    await changeAppState("background");
    await changeAppState("active", clockOffsetMs);

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(authenticate).toHaveBeenCalledTimes(1);
  },
);

it("signs out and removes the lock without authentication", async () => {
  const { server } = await renderLockedApp();

  await fireEventAsync.press(screen.getByRole("button", { name: /^Sign out/ }));

  await waitFor(() => expect(server.getRequests("POST /auth/logout")).toHaveLength(1));
  expect(useSessionStore.getState()).toMatchObject({ account: null, isAppLockEnabled: false });
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});
