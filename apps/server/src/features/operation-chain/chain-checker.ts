import type { Verification } from "@innlatch/contracts";
import type { StoredChainEntry } from "./chain-repository";
import { INITIAL_LINK, type ChainLink, type ChainSigner } from "./chain-signature";

export type ChainFindings = Pick<
  Verification,
  "checkedCount" | "invalidCount" | "violation" | "firstInvalidOperationId" | "precedingOperationId"
>;

export type ChainCheckpoint = Pick<ChainLink, "sequence" | "signature">;

export const EMPTY_FINDINGS: ChainFindings = {
  checkedCount: 0,
  invalidCount: 0,
  violation: null,
  firstInvalidOperationId: null,
  precedingOperationId: null,
};

/** Checks entries in sequence order, in constant memory. It continues past a violation, so one cannot hide another. */
export class ChainChecker {
  private readonly findings = { ...EMPTY_FINDINGS };
  private previous = INITIAL_LINK;

  /** `checkpoint` is the end of the chain at an earlier verification. */
  constructor(
    private readonly signer: ChainSigner,
    private readonly checkpoint: ChainCheckpoint,
  ) {}

  checkEntry(entry: StoredChainEntry): void {
    const missingCount = entry.sequence - this.previous.sequence - 1;
    if (missingCount > 0) {
      // The signature of this entry depends on the missing one, so it cannot be checked.
      this.addViolation("removed", entry.previousOperationId, missingCount);
    } else if (entry.content === null) {
      this.addViolation("removed", entry.operationId);
    } else if (!this.signer.createEntry(this.previous, entry).signature.equals(entry.signature)) {
      this.addViolation("altered", entry.operationId);
    } else if (entry.sequence === this.checkpoint.sequence && !entry.signature.equals(this.checkpoint.signature)) {
      // The chain was deleted and signed again, with different content somewhere up to this entry.
      this.addViolation("altered", null);
    }
    this.findings.checkedCount += 1;
    this.previous = entry;
  }

  finishCheck(chainEnd: ChainLink): ChainFindings {
    if (chainEnd.sequence > this.previous.sequence) {
      this.addViolation("removed", chainEnd.operationId, chainEnd.sequence - this.previous.sequence);
    } else if (this.checkpoint.sequence > this.previous.sequence) {
      this.addViolation("removed", null, this.checkpoint.sequence - this.previous.sequence);
    }
    return this.findings;
  }

  /** For several consecutive missing entries, `operationId` is the last of them, the only one that is still named. */
  private addViolation(violation: "altered" | "removed", operationId: string | null, operationCount = 1): void {
    if (this.findings.violation === null) {
      this.findings.violation = violation;
      this.findings.firstInvalidOperationId = operationId;
      this.findings.precedingOperationId = operationId === null ? null : this.previous.operationId;
    }
    this.findings.invalidCount += operationCount;
  }
}
