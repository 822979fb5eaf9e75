import { DriverError, type LockSlotDriver } from "../drivers/device-driver";
import type { Journal, JournalTable } from "../storage/journal";
import { slotRecordSchema, type SlotRecord } from "./sync-state";

/**
 * The slots that Innlatch owns on one lock, by keycode id. No other slot is ever written or cleared.
 * A record is durably marked unconfirmed before its slot changes, so an interrupted change is repeated or undone.
 */
export class LockSlots {
  private readonly table: JournalTable<SlotRecord>;
  /** Slots last seen holding a code that Innlatch did not write. They are probed last to save radio traffic. */
  private readonly foreignSlotIndexes = new Set<number>();

  constructor(
    private readonly journal: Journal,
    private readonly gatewayDeviceId: string,
  ) {
    this.table = journal.openTable(`slots/${gatewayDeviceId}`, slotRecordSchema);
  }

  get records(): ReadonlyMap<string, SlotRecord> {
    return this.table.rows;
  }

  findKeycodeId(slotIndex: number): string | null {
    return [...this.records].find(([, record]) => record.slotIndex === slotIndex)?.[0] ?? null;
  }

  /** Takes ownership of a slot that an earlier gateway wrote, unless that conflicts with an existing record. */
  adoptSlot(keycodeId: string, slotIndex: number): void {
    if (!this.records.has(keycodeId) && this.findKeycodeId(slotIndex) === null) {
      this.table.set(keycodeId, { slotIndex, isConfirmed: false });
    }
  }

  async findFreeSlotIndex(driver: LockSlotDriver, slotCount: number): Promise<number | null> {
    const ownedIndexes = new Set([...this.records.values()].map((record) => record.slotIndex));
    const candidateIndexes = Array.from({ length: slotCount }, (_value, offset) => offset + 1)
      .filter((slotIndex) => !ownedIndexes.has(slotIndex))
      .sort((left, right) => Number(this.foreignSlotIndexes.has(left)) - Number(this.foreignSlotIndexes.has(right)));
    for (const slotIndex of candidateIndexes) {
      if (!(await driver.isSlotOccupied(this.gatewayDeviceId, slotIndex))) {
        this.foreignSlotIndexes.delete(slotIndex);
        return slotIndex;
      }
      this.foreignSlotIndexes.add(slotIndex);
    }
    return null;
  }

  async writeCode(driver: LockSlotDriver, keycodeId: string, slotIndex: number, code: string): Promise<void> {
    await this.markUnconfirmed(keycodeId, slotIndex);
    try {
      await driver.writeSlot(this.gatewayDeviceId, slotIndex, code);
    } catch (error) {
      // A refusal does not prove that the slot is empty: an earlier, unanswered write may have succeeded.
      const isRefused = error instanceof DriverError && error.code === "refused";
      if (isRefused && !(await driver.isSlotOccupied(this.gatewayDeviceId, slotIndex))) {
        this.table.delete(keycodeId);
      }
      throw error;
    }
    this.table.set(keycodeId, { slotIndex, isConfirmed: true });
  }

  async clearCode(driver: LockSlotDriver, keycodeId: string, slotIndex: number): Promise<void> {
    await this.markUnconfirmed(keycodeId, slotIndex);
    await driver.clearSlot(this.gatewayDeviceId, slotIndex);
    this.table.delete(keycodeId);
  }

  /** Confirms or releases an unconfirmed slot whose digits are unavailable for a rewrite. */
  async verifyCode(driver: LockSlotDriver, keycodeId: string, slotIndex: number): Promise<void> {
    if (await driver.isSlotOccupied(this.gatewayDeviceId, slotIndex)) {
      this.table.set(keycodeId, { slotIndex, isConfirmed: true });
    } else {
      // Some locks misreport a slot as empty, so ownership ends only with a confirmed removal.
      await this.clearCode(driver, keycodeId, slotIndex);
    }
  }

  private async markUnconfirmed(keycodeId: string, slotIndex: number): Promise<void> {
    this.table.set(keycodeId, { slotIndex, isConfirmed: false });
    await this.journal.flush();
  }
}
