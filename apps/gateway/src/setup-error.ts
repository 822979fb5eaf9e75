/** A failure that the operator can correct. The command line prints its message without a stack trace. */
export class SetupError extends Error {
  override readonly name = "SetupError";
}
