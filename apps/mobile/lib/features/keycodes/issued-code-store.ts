import type { IssuedKeycode } from "@innlatch/contracts";
import { useEffect, useState } from "react";
import { queryClient } from "@/lib/api";
import { defineKeycodeQuery } from "./keycode-queries";

// Holds a plain code from the response until its screen mounts. Route params and the query cache are not used,
// because the first is kept in the navigation history and the second is written to disk.
const codesByKeycodeId = new Map<string, string>();

export function storeIssuedKeycode({ code, ...keycode }: IssuedKeycode): void {
  queryClient.setQueryData(defineKeycodeQuery(keycode.id).queryKey, keycode);
  if (code !== undefined) {
    codesByKeycodeId.set(keycode.id, code);
  }
}

/** Moves the plain code into the calling component's state, so that it is gone when the component unmounts. */
export function useIssuedCode(keycodeId: string): string | undefined {
  const [code] = useState(() => codesByKeycodeId.get(keycodeId));
  useEffect(() => {
    codesByKeycodeId.delete(keycodeId);
  }, [keycodeId]);
  return code;
}
