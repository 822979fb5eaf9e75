import type { ReactElement, ReactNode } from "react";
import { getErrorMessage } from "@/lib/api";
import { Text } from "../content/Text";
import { Button, type ButtonAction } from "../controls/Button";
import { ErrorNotice } from "../feedback/InlineNotice";
import { BottomSheet } from "./BottomSheet";
import type { SheetProps } from "./SheetFrame";

interface ConfirmSheetProps extends SheetProps {
  /** Names the consequence. */
  message: string;
  /** A write unless it sets `isWrite: false`. The caller closes the sheet when the action succeeds. */
  confirm: ButtonAction;
  isDestructive?: boolean;
  cancelLabel?: string;
  /** The error of the confirmed action. */
  error?: Error | null;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { message, confirm, isDestructive, cancelLabel = "Cancel", error, children, onClose, ...sheetProps } = props;

  function closeUnlessLoading(): void {
    if (!confirm.isLoading) {
      onClose();
    }
  }

  const footer = (
    <>
      <ErrorNotice message={error && getErrorMessage(error)} />
      <Button variant={isDestructive ? "dangerSolid" : "primary"} isWrite {...confirm} />
      <Button variant="neutral" label={cancelLabel} isDisabled={confirm.isLoading} onPress={onClose} />
    </>
  );
  return (
    <BottomSheet footer={footer} onClose={closeUnlessLoading} {...sheetProps}>
      <Text color="muted">{message}</Text>
      {children}
    </BottomSheet>
  );
}
