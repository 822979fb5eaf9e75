/** Closes the gateway's socket with `message` as the reason. */
export class ProtocolError extends Error {}

export class ReplacedConnectionError extends ProtocolError {
  constructor() {
    super("The connection has been replaced or revoked");
  }
}
