import type { AxiosResponse } from "axios";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import { apiClient } from "./client";

type PostFunction = <Data>(path: string, body: object) => Promise<AxiosResponse<Data>>;

/**
 * Returns a POST function that sends an Idempotency-Key. The same path and body reuse their key until the request
 * succeeds or `keyLifetimeMs` passes, so neither a double tap nor a retry after a lost response acts twice.
 */
export function useIdempotentPost(keyLifetimeMs = Infinity): PostFunction {
  const attemptRef = useRef<{ fingerprint: string; key: string; expiresAtMs: number }>(null);

  return async <Data>(path: string, body: object) => {
    const fingerprint = JSON.stringify([path, body]);
    if (attemptRef.current?.fingerprint !== fingerprint || attemptRef.current.expiresAtMs <= Date.now()) {
      attemptRef.current = { fingerprint, key: randomUUID(), expiresAtMs: Date.now() + keyLifetimeMs };
    }
    const response = await apiClient.post<Data>(path, body, { headers: { "Idempotency-Key": attemptRef.current.key } });
    attemptRef.current = null;
    return response;
  };
}
