import { useIsOnline } from "@/lib/api";

export interface DisabledProps {
  isDisabled?: boolean;
  /** Marks a control that changes server data, or opens a form that does. It is disabled while offline. */
  isWrite?: boolean;
}

/** Every control resolves its disabled state here, which is how all writes are disabled offline. */
export function useIsDisabled({ isDisabled = false, isWrite = false }: DisabledProps): boolean {
  const isOnline = useIsOnline();
  return isDisabled || (isWrite && !isOnline);
}
