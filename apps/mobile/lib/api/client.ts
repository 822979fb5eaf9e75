import type { TokenPair } from "@innlatch/contracts";
import axios, { isAxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import { endSession, updateAccount, useSessionStore } from "@/lib/session/session-store";
import { getTokens, saveTokens } from "@/lib/session/tokens";
import { createApiError, isConnectivityError } from "./api-error";
import { useConnectivityStore } from "./connectivity-store";
import { ERROR_MESSAGES } from "./error-messages";

declare module "axios" {
  interface AxiosRequestConfig {
    /** Makes a 401 token_expired final. */
    skipTokenRefresh?: boolean;
  }
}

const REQUEST_TIMEOUT_MS = 10_000;
const REFRESH_PATH = "/auth/refresh";
export const PROPERTY_ID_HEADER = "X-Property-Id";
/** Omits the property header from a request about the account as a whole. */
export const ACCOUNT_HEADERS = { [PROPERTY_ID_HEADER]: false };

/** Sends the session's headers with each request, and rejects with an ApiError. */
export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

let pendingRefresh: Promise<void> | null = null;

/** The headers that identify the user and the current property. */
export function getSessionHeaders(): Record<string, string> {
  const tokens = getTokens();
  const { propertyId } = useSessionStore.getState();
  return {
    ...(tokens !== null && { Authorization: `Bearer ${tokens.accessToken}` }),
    ...(propertyId !== null && { [PROPERTY_ID_HEADER]: propertyId }),
  };
}

async function rotateTokens(): Promise<void> {
  const tokens = getTokens();
  const response = await apiClient.post<TokenPair>(
    REFRESH_PATH,
    { refreshToken: tokens?.refreshToken },
    { headers: ACCOUNT_HEADERS, skipTokenRefresh: true },
  );
  // The user may have signed out during the request.
  if (getTokens() === tokens) {
    await saveTokens(response.data);
  }
}

/** Concurrent callers share one refresh request. */
function refreshTokens(): Promise<void> {
  pendingRefresh ??= rotateTokens().finally(() => {
    pendingRefresh = null;
  });
  return pendingRefresh;
}

async function handleDeactivation(config: InternalAxiosRequestConfig): Promise<void> {
  const propertyId = config.headers.get(PROPERTY_ID_HEADER);
  const { account } = useSessionStore.getState();
  const members = account?.members.filter((member) => member.propertyId !== propertyId) ?? [];
  if (account !== null && typeof propertyId === "string" && members.length > 0) {
    updateAccount({ ...account, members });
  } else {
    await endSession(ERROR_MESSAGES.deactivated);
  }
}

async function handleFailure(error: unknown): Promise<AxiosResponse> {
  if (!isAxiosError(error) || error.config === undefined || error.code === "ERR_CANCELED") {
    throw error;
  }
  const { config } = error;
  const apiError = createApiError(error);
  useConnectivityStore.setState({ isServerReachable: !isConnectivityError(apiError) });

  const currentAuthorization = getSessionHeaders().Authorization;
  if (currentAuthorization === undefined) {
    throw apiError;
  }
  // A 401 for a token that has since been replaced says nothing about the current one.
  const isTokenCurrent = config.headers.get("Authorization") === currentAuthorization;
  if (apiError.code === "token_expired" && config.skipTokenRefresh !== true) {
    if (isTokenCurrent) {
      await refreshTokens();
    }
    // The server rejects an expired token before it acts, so repeating a write is safe here.
    config.headers.delete("Authorization");
    return apiClient.request({ ...config, skipTokenRefresh: true });
  }
  const isRefreshTokenExpired = apiError.code === "token_expired" && config.url === REFRESH_PATH;
  if ((apiError.code === "invalid_token" || isRefreshTokenExpired) && isTokenCurrent) {
    await endSession(ERROR_MESSAGES.invalid_token);
  }
  if (apiError.code === "deactivated" && isTokenCurrent) {
    await handleDeactivation(config);
  }
  throw apiError;
}

apiClient.interceptors.request.use((config) => {
  config.headers.set(getSessionHeaders(), false);
  return config;
});

apiClient.interceptors.response.use((response) => {
  useConnectivityStore.setState({ isServerReachable: true });
  return response;
}, handleFailure);
