export { useProperty } from "./property-context";
export * from "./role-labels";
export * from "./session-api";
export {
  closeDeletedProperty,
  openPropertyPicker,
  selectProperty,
  setAppLockEnabled,
  useAccount,
  useIsAdmin,
  useMembership,
  useSessionStore,
} from "./session-store";
export * from "./use-account-query";
