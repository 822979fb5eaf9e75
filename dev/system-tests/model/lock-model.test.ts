import fc from "fast-check";
import { expect } from "vitest";
import { it } from "../../testing/api-test";
import { assertNoHiddenCodes, assertSettledLocks, startModelRun } from "./model-run";
import { createStepsArbitrary, STEP_NAMES } from "./model-steps";

const SEED = Number(process.env.MODEL_SEED ?? 1);
const STEP_COUNT = Number(process.env.MODEL_STEP_COUNT ?? 300);
/** Each run has a new hotel. */
const STEP_COUNT_PER_RUN = 100;

it(
  `leaves exactly the model's codes on each lock over ${STEP_COUNT} random steps from seed ${SEED}`,
  { timeout: 60_000 + STEP_COUNT * 1000 },
  async ({ backend, annotate }) => {
    const appliedCounts = {};

    await fc.assert(
      fc.asyncProperty(createStepsArbitrary(STEP_COUNT_PER_RUN), async (steps) => {
        const run = await startModelRun(backend);
        for (const step of steps) {
          if (await step.applyTo(run)) {
            appliedCounts[step.name] = (appliedCounts[step.name] ?? 0) + 1;
            await assertNoHiddenCodes(run);
          }
        }
        await assertSettledLocks(run);
        await backend.gateways.stopGateway(run.hotel.property.id);
      }),
      { seed: SEED, numRuns: Math.ceil(STEP_COUNT / STEP_COUNT_PER_RUN), unbiased: true, endOnFailure: true },
    );

    await annotate(`Applied steps: ${JSON.stringify(appliedCounts)}`);
    // A server that refused one kind of step every time would otherwise agree with the model.
    expect(Object.keys(appliedCounts).sort()).toEqual(STEP_NAMES.toSorted());
  },
);
