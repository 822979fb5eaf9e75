import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { HOUR_MS } from "./durations";
import { computeChangedKeycodeWindow } from "./keycode-window";

function toInterval([startHour, endHour]: number[]) {
  return { startMs: startHour * HOUR_MS, endMs: endHour * HOUR_MS };
}

/** The stay ran from hour 10 to hour 50, and the early window is one hour. */
function computeWindow(windowHours, nextStayHours, nowHour = 0) {
  return computeChangedKeycodeWindow(toInterval(windowHours), {
    previousStay: toInterval([10, 50]),
    nextStay: toInterval(nextStayHours),
    earlyWindowMinutes: 60,
    nowMs: nowHour * HOUR_MS,
  });
}

describe("computeChangedKeycodeWindow", () => {
  it.each([
    { title: "extends an end that equalled the stay's", window: [10, 50], stay: [10, 74], expected: [10, 74] },
    { title: "shortens an end that equalled the stay's", window: [10, 50], stay: [10, 26], expected: [10, 26] },
    { title: "moves both edges past the previous end", window: [10, 50], stay: [100, 140], expected: [100, 140] },
    { title: "moves both edges before the previous start", window: [10, 50], stay: [1, 5], expected: [1, 5] },
    { title: "keeps an earlier end on an extension", window: [10, 30], stay: [10, 74], expected: [10, 30] },
    { title: "clamps an earlier end to the new check-out", window: [10, 30], stay: [10, 26], expected: [10, 26] },
    { title: "keeps a start within the early window", window: [9.5, 50], stay: [10, 74], expected: [9.5, 74] },
    { title: "clamps a start to the new early window", window: [9.5, 50], stay: [20, 50], expected: [19, 50] },
  ])("$title", ({ window, stay, expected }) => {
    expect(computeWindow(window, stay)).toEqual(toInterval(expected));
  });

  it.each([
    { title: "starts at the new check-out", window: [30, 50], stay: [10, 30], nowHour: 0 },
    { title: "ends before the new early window", window: [12, 20], stay: [30, 50], nowHour: 0 },
    { title: "would already have ended", window: [10, 50], stay: [10, 20], nowHour: 25 },
  ])("returns null for a window that $title", ({ window, stay, nowHour }) => {
    expect(computeWindow(window, stay, nowHour)).toBeNull();
  });

  it("returns either null or a non-empty window within the stay's limits", () => {
    const hoursArbitrary = fc
      .uniqueArray(fc.constantFrom(1, 9, 10, 11, 30, 49, 50, 51, 90), { minLength: 2, maxLength: 2 })
      .map((hours) => hours.sort((first, second) => first - second));

    fc.assert(
      fc.property(hoursArbitrary, hoursArbitrary, (windowHours, stayHours) => {
        const stay = toInterval(stayHours);
        const window = computeWindow(windowHours, stayHours);
        fc.pre(window !== null);

        expect(window.startMs).toBeGreaterThanOrEqual(stay.startMs - HOUR_MS);
        expect(window.startMs).toBeLessThan(window.endMs);
        expect(window.endMs).toBeLessThanOrEqual(stay.endMs);
      }),
    );
  });
});
