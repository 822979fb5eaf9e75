import type { Account, SignInBody, SignInResponse } from "@innlatch/contracts";
import { ACCOUNT_HEADERS, apiClient } from "@/lib/api/client";
import type { PlatformServices } from "@/lib/platform/platform-services";
import { endSession, startSession, updateAccount, useSessionStore } from "./session-store";
import { getTokens, loadTokens, saveTokens } from "./tokens";

/** Points the API client at the server and loads the stored session. It needs no network. */
export async function loadStoredSession(
  services: Pick<PlatformServices, "apiBaseUrl" | "tokenStorage">,
): Promise<void> {
  apiClient.defaults.baseURL = services.apiBaseUrl;
  await useSessionStore.persist.rehydrate();
  await loadTokens(services.tokenStorage);
  // The iOS keychain outlives an uninstall, and a restored backup has the account without the tokens.
  if (getTokens() === null || useSessionStore.getState().account === null) {
    await endSession();
  }
}

export async function signIn(body: SignInBody): Promise<void> {
  const { data } = await apiClient.post<SignInResponse>("/auth/login", body);
  await saveTokens(data);
  startSession({ user: data.user, members: data.members });
}

/** Signs out on the phone at once. Revoking the refresh token is best effort, so that it also works offline. */
export async function signOut(): Promise<void> {
  const tokens = getTokens();
  await endSession();
  if (tokens !== null) {
    await Promise.allSettled([apiClient.post("/auth/logout", { refreshToken: tokens.refreshToken })]);
  }
}

/** Loads GET /me into the session store. */
export async function refreshAccount(): Promise<Account> {
  const { data } = await apiClient.get<Account>("/me", { headers: ACCOUNT_HEADERS });
  updateAccount(data);
  return data;
}
