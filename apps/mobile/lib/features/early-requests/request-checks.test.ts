import { createEarlyRequest, createInstant, ROOM_LOCK } from "@/testing/early-request-fixtures";
import { listPendingChecks } from "./request-checks";

describe("listPendingChecks", () => {
  it.each([
    [{}, "success", "Door locked · battery 82%"],
    [{ batteryPct: 15 }, "warning", "Door locked · battery low, 15%"],
    [{ batteryPct: null, state: {} }, "success", "Door online · battery unknown"],
    [{ state: { isJammed: true } }, "danger", "Door jammed · check it before they arrive"],
    [{ online: false }, "warning", "Door offline · new codes wait until it's back"],
  ])("describes a lock with %j", (lockOverrides, tone, text) => {
    const request = createEarlyRequest({ roomLocks: [{ ...ROOM_LOCK, ...lockOverrides }] });

    expect(listPendingChecks(request, createInstant("09:00"))).toContainEqual({ tone, text });
  });

  it("reports a requested time that has passed", () => {
    const checks = listPendingChecks(createEarlyRequest(), createInstant("10:20"));

    expect(checks.at(-1)?.text).toBe("10:00 has passed · the guest may be waiting");
  });
});
