import { ALERT_EMAIL_JOB } from "../features/alerts/alert-email";
import { PASSWORD_RESET_JOB } from "../features/auth/password-reset-job";
import { SESSION_CLEANUP_JOB } from "../features/auth/session-cleanup-job";
import { failExpiredCommands } from "../features/commands/command-results";
import { GATEWAY_EVENT_RETRY_JOB } from "../features/gateways/gateway-events";
import { disconnectSilentGateways } from "../features/gateways/gateway-status";
import { expireKeycodes } from "../features/keycodes/keycode-expiry";
import { INVITATION_JOB } from "../features/members/invitation-job";
import { queueCheckoutReminders } from "../features/messages/checkout-reminders";
import { failExpiredMessages, MESSAGE_DELIVERY_JOB } from "../features/messages/message-delivery";
import { signFinishedOperations } from "../features/operation-chain/chain-signing";
import { NIGHTLY_VERIFICATION_JOB, runRequestedVerifications } from "../features/operation-chain/verification-runner";
import type { Job } from "./job";
import type { PeriodicTask } from "./periodic-task";

// prettier-ignore
export const JOBS: readonly Job[] = [
  ALERT_EMAIL_JOB,
  GATEWAY_EVENT_RETRY_JOB,
  INVITATION_JOB,
  MESSAGE_DELIVERY_JOB,
  PASSWORD_RESET_JOB,
  NIGHTLY_VERIFICATION_JOB,
  SESSION_CLEANUP_JOB,
];

export const PERIODIC_TASKS: readonly PeriodicTask[] = [
  { name: "fail_expired_commands", intervalMs: 250, run: failExpiredCommands },
  { name: "expire_keycodes", intervalMs: 1000, run: expireKeycodes },
  { name: "sign_finished_operations", intervalMs: 1000, run: signFinishedOperations },
  { name: "run_requested_verifications", intervalMs: 2000, run: runRequestedVerifications },
  { name: "fail_expired_messages", intervalMs: 2000, run: failExpiredMessages },
  { name: "queue_checkout_reminders", intervalMs: 5000, run: queueCheckoutReminders },
  { name: "disconnect_silent_gateways", intervalMs: 5000, run: disconnectSilentGateways },
];
