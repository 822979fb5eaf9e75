import { createHmac, createSecretKey, type KeyObject } from "node:crypto";

/** What the next entry's signature depends on. */
export interface ChainLink {
  sequence: number;
  operationId: string | null;
  signature: Buffer;
}

export interface ChainEntry extends ChainLink {
  operationId: string;
  previousOperationId: string | null;
}

export interface ChainHead extends ChainLink {
  headSignature: Buffer;
}

export const INITIAL_LINK: ChainLink = { sequence: 0, operationId: null, signature: Buffer.alloc(0) };

/** Computes the HMAC-SHA256 signatures of one property's chain. Changing an input format invalidates stored chains. */
export class ChainSigner {
  private readonly key: KeyObject;

  constructor(
    secret: string,
    private readonly propertyId: string,
  ) {
    this.key = createSecretKey(secret, "utf8");
  }

  /** `content` is null for an operation that was removed before it was signed. */
  createEntry(previous: ChainLink, operation: { operationId: string; content: string | null }): ChainEntry {
    const { operationId, content } = operation;
    return {
      sequence: previous.sequence + 1,
      operationId,
      previousOperationId: previous.operationId,
      signature: this.signLink(previous, `entry:${operationId}:${content ?? ""}`),
    };
  }

  createHead({ sequence, operationId, signature }: ChainLink): ChainHead {
    const link = { sequence, operationId, signature };
    return { ...link, headSignature: this.signLink(link, "head") };
  }

  /**
   * Where the chain must end. Without an authentic head that covers `newestEntry`, an unknown number of entries is
   * missing, so the result is one past `newestEntry`. Signing continues from there, which keeps the gap detectable.
   */
  resolveChainEnd(head: ChainHead | undefined, newestEntry: ChainLink | undefined): ChainLink {
    if (head === undefined && newestEntry === undefined) {
      return INITIAL_LINK;
    }
    const newestSequence = newestEntry?.sequence ?? 0;
    if (head?.headSignature.equals(this.signLink(head, "head")) && head.sequence >= newestSequence) {
      return head;
    }
    return { ...INITIAL_LINK, sequence: newestSequence + 1 };
  }

  private signLink({ sequence, operationId, signature }: ChainLink, payload: string): Buffer {
    const message = `${this.propertyId}:${sequence}:${operationId ?? ""}:${signature.toString("hex")}:${payload}`;
    return createHmac("sha256", this.key).update(message).digest();
  }
}
