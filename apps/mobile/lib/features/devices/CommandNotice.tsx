import type { CommandBody, Device } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { getErrorMessage, hasErrorCode } from "@/lib/api";
import { ErrorNotice, InlineNotice, useAnnouncement } from "@/lib/ui";
import { formatFailureCause, getCommandTexts } from "./command-text";
import type { DeviceCommand } from "./use-device-command";

/** The request may have reached the server, so the app cannot claim that the command failed. */
const UNKNOWN_RESULT_MESSAGE = "The connection dropped before the answer came. Check the device before you retry.";

interface CommandNoticeProps {
  device: Device;
  command: DeviceCommand;
  onRetry?: (body: CommandBody) => void;
}

function SuccessNotice({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return <InlineNotice tone="success" message={message} />;
}

/** The result of the last command. */
export function CommandNotice({ device, command, onRetry = command.send }: CommandNoticeProps): ReactElement | null {
  const { body, operation, requestError, isPending } = command;
  if (body === undefined || isPending) {
    return null;
  }
  const texts = getCommandTexts(body);
  if (operation?.result === "done") {
    return <SuccessNotice message={texts.done} />;
  }
  const cause = operation ? formatFailureCause(device, operation.error) : getErrorMessage(requestError);
  return (
    <ErrorNotice
      message={
        hasErrorCode(requestError, "network_error", "timeout") ? UNKNOWN_RESULT_MESSAGE : `${texts.failed} ${cause}`
      }
      action={{ label: "Retry", isWrite: true, onPress: () => onRetry(body) }}
    />
  );
}
