import type { Account, Membership } from "@innlatch/contracts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { queryClient } from "@/lib/api/query-client";
import { persistOptions } from "@/lib/api/query-persistence";
import { clearTokens } from "./tokens";

interface SessionState {
  /** Null while signed out. */
  account: Account | null;
  /** Null until a property is chosen. */
  propertyId: string | null;
  /** The property that was open before the property picker. */
  previousPropertyId: string | null;
  /** User-facing text on why the session, or the access to a property, ended. */
  notice: string | null;
  /** Ends with the session, so that the next user of a shared phone is not locked out. */
  isAppLockEnabled: boolean;
}

const SIGNED_OUT_STATE: SessionState = {
  account: null,
  propertyId: null,
  previousPropertyId: null,
  notice: null,
  isAppLockEnabled: false,
};

export const useSessionStore = create<SessionState>()(
  persist(() => SIGNED_OUT_STATE, {
    name: "innlatch.session",
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ account, propertyId, isAppLockEnabled }) => ({ account, propertyId, isAppLockEnabled }),
    skipHydration: true,
  }),
);

function findMembership(account: Account | null, propertyId: string | null): Membership | undefined {
  return account?.members.find((member) => member.propertyId === propertyId);
}

/** The user's membership of the current property. Available on every screen of the (app) route group. */
export function useMembership(): Membership {
  const membership = useSessionStore((state) => findMembership(state.account, state.propertyId));
  if (membership === undefined) {
    throw new Error("useMembership must be called inside the (app) route group");
  }
  return membership;
}

export function useIsAdmin(): boolean {
  return useSessionStore((state) => findMembership(state.account, state.propertyId)?.role === "admin");
}

export function useAccount(): Account {
  const account = useSessionStore((state) => state.account);
  if (account === null) {
    throw new Error("useAccount must be called while a user is signed in");
  }
  return account;
}

export function startSession(account: Account): void {
  const onlyMembership = account.members.length === 1 ? account.members[0] : undefined;
  useSessionStore.setState({ ...SIGNED_OUT_STATE, account, propertyId: onlyMembership?.propertyId ?? null });
}

/** Removes the account, the tokens and all cached data from the phone. */
export async function endSession(notice: string | null = null): Promise<void> {
  useSessionStore.setState({ ...SIGNED_OUT_STATE, notice });
  queryClient.clear();
  await Promise.all([clearTokens(), persistOptions.persister.removeClient()]);
}

/** Stores `account`. A property that it no longer lists is closed, and its cached data is removed. */
export function updateAccount(account: Account): void {
  const { account: previousAccount, propertyId } = useSessionStore.getState();
  if (previousAccount?.user.id !== account.user.id) {
    return;
  }

  const removedMembers = previousAccount.members.filter((member) => !findMembership(account, member.propertyId));
  const removedCurrentMember = removedMembers.find((member) => member.propertyId === propertyId);
  if (removedCurrentMember === undefined) {
    useSessionStore.setState({ account });
  } else {
    const notice = `You no longer have access to ${removedCurrentMember.propertyName}.`;
    useSessionStore.setState({ account, propertyId: null, notice });
  }
  for (const member of removedMembers) {
    queryClient.removeQueries({ queryKey: [member.propertyId] });
  }
}

/** Opens a property from the (no-property) route group. `account.members` must already list it. */
export function selectProperty(propertyId: string): void {
  useSessionStore.setState({ propertyId, previousPropertyId: null, notice: null });
}

/** Closes the current property, which unmounts all its screens and shows the property picker. */
export function openPropertyPicker(): void {
  useSessionStore.setState(({ propertyId }) => ({ propertyId: null, previousPropertyId: propertyId }));
}

/** Removes a property that the user has just deleted, without the notice about lost access. */
export function closeDeletedProperty(propertyId: string): void {
  const { account } = useSessionStore.getState();
  if (account !== null) {
    updateAccount({ ...account, members: account.members.filter((member) => member.propertyId !== propertyId) });
    useSessionStore.setState({ notice: null });
  }
}

export function setAppLockEnabled(isAppLockEnabled: boolean): void {
  useSessionStore.setState({ isAppLockEnabled });
}
