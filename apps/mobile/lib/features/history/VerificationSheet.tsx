import type { Verification } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { apiClient, getErrorMessage, useApiMutation, useApiQuery } from "@/lib/api";
import { useIsAdmin } from "@/lib/session";
import { joinPhrases } from "@/lib/text";
import { formatDayHeading, formatTime, useHotelNow } from "@/lib/time";
import {
  BottomSheet,
  Button,
  ErrorNotice,
  InlineNotice,
  ProgressBar,
  QueryContent,
  RowGroup,
  SectionHeader,
  SkeletonRows,
  Text,
  type SheetProps,
} from "@/lib/ui";
import { defineOperationQuery } from "./operation-queries";
import { OperationRow } from "./OperationRow";
import { summarizeVerification } from "./verification-text";

function ReferencedOperation({ title, operationId }: { title: string; operationId: string }): ReactElement {
  const now = useHotelNow();
  const query = useApiQuery(defineOperationQuery(operationId));
  return (
    <QueryContent query={query} skeleton={<SkeletonRows rowCount={1} hasHeader />} isCompact>
      {(operation) => (
        <>
          <SectionHeader variant="overline" title={joinPhrases([title, formatDayHeading(operation.at, now)])} />
          <RowGroup label={title}>
            <OperationRow operation={operation} time={formatTime(operation.at)} />
          </RowGroup>
        </>
      )}
    </QueryContent>
  );
}

/** A removed operation cannot be shown, so the one signed before it marks its position. */
function FirstViolation({ verification }: { verification: Verification }): ReactElement | null {
  const { violation, firstInvalidOperationId, precedingOperationId } = verification;
  if (violation === null) {
    return null;
  }
  if (firstInvalidOperationId === null) {
    return <Text>Its signature is gone too, so only a backup or an earlier export can show which record it was.</Text>;
  }
  return (
    <>
      {violation === "altered" && <ReferencedOperation title="It now reads" operationId={firstInvalidOperationId} />}
      {violation === "removed" && precedingOperationId !== null && (
        <ReferencedOperation title="Recorded just before it" operationId={precedingOperationId} />
      )}
      <Text>
        The first {violation} record is number {firstInvalidOperationId}. Look it up in a backup or an earlier export.
      </Text>
    </>
  );
}

interface VerificationSheetProps extends Omit<SheetProps, "title"> {
  verification: Verification;
}

export function VerificationSheet({ verification, isOpen, onClose }: VerificationSheetProps): ReactElement {
  const isAdmin = useIsAdmin();
  const { title, tone, icon, description } = summarizeVerification(verification, useHotelNow());
  const mutation = useApiMutation({
    sendRequest: () => apiClient.post<Verification>("/operations/verifications"),
    invalidates: ["verifications"],
    shouldAwaitRefetch: true,
    hasInlineError: true,
  });
  const isRunning = verification.isRunning || mutation.isPending;

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  const footer = isAdmin && (
    <>
      <ErrorNotice message={mutation.error && getErrorMessage(mutation.error)} />
      <Button
        label={isRunning ? "Verifying" : "Verify now"}
        icon="shield-checkmark-outline"
        isWrite
        isLoading={isRunning}
        onPress={() => mutation.mutate()}
      />
    </>
  );

  return (
    <BottomSheet isOpen={isOpen} onClose={closeSheet} title={title} footer={footer}>
      <InlineNotice tone={tone} icon={icon} message={description} />
      <FirstViolation verification={verification} />
      <Text variant="caption" color="muted">
        Each record is signed together with the one before it, so changing or removing any of them leaves a trace. The
        signatures are checked every night, and an admin can check them at any time.
      </Text>
      {verification.isRunning && <ProgressBar label="Verification progress" progress={verification.progress} />}
    </BottomSheet>
  );
}
