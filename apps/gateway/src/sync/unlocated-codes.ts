import { z } from "zod";
import type { LockSlotDriver } from "../drivers/device-driver";
import type { Journal, JournalTable } from "../storage/journal";
import type { LockSlots } from "./lock-slots";

/**
 * The codes that an earlier gateway may have written to one lock without reporting the slot.
 * Two digits can rule a slot out but cannot identify a code, so a search never clears a slot.
 */
export class UnlocatedCodes {
  /** The last two digits of each code, by keycode id. */
  readonly suffixes: JournalTable<string>;
  /** The last reading of each slot, which the searches share to save radio traffic. */
  private readonly slotSuffixes = new Map<number, string | null>();

  constructor(
    journal: Journal,
    private readonly gatewayDeviceId: string,
    private readonly slots: LockSlots,
  ) {
    this.suffixes = journal.openTable(`unlocatedCodes/${gatewayDeviceId}`, z.string());
  }

  /**
   * Reads the first slot that is not ruled out, and returns its index if it may hold the code.
   * When every slot is ruled out, deletes the keycode from `suffixes` instead.
   */
  async searchNextSlot(driver: LockSlotDriver, slotCount: number, keycodeId: string): Promise<number | null> {
    const confirmedRecords = [...this.slots.records.values()].filter((record) => record.isConfirmed);
    const confirmedIndexes = new Set(confirmedRecords.map((record) => record.slotIndex));
    for (let slotIndex = 1; slotIndex <= slotCount; slotIndex += 1) {
      if (!confirmedIndexes.has(slotIndex) && !this.isRuledOut(keycodeId, slotIndex)) {
        this.slotSuffixes.set(slotIndex, await driver.readCodeSuffix(this.gatewayDeviceId, slotIndex));
        return this.isRuledOut(keycodeId, slotIndex) ? null : slotIndex;
      }
    }
    this.suffixes.delete(keycodeId);
    return null;
  }

  private isRuledOut(keycodeId: string, slotIndex: number): boolean {
    const slotSuffix = this.slotSuffixes.get(slotIndex);
    return slotSuffix !== undefined && slotSuffix !== "" && slotSuffix !== this.suffixes.rows.get(keycodeId);
  }
}
