/** The listeners stay, because npm and tsx each forward a Ctrl-C and a repeated signal would cut the shutdown short. */
export function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
}
