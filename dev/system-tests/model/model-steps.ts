import type { IssuedKeycode } from "@innlatch/contracts";
import type { AxiosResponse } from "axios";
import { pull, range } from "es-toolkit";
import fc from "fast-check";
import { expect } from "vitest";
import { getResponseData } from "../../testing";
import { advanceArrival, changeDates, checkIn, EARLY_WINDOW_MS, moveToRoom, type ModelStay } from "./hotel-model";
import { assertSettledLocks, type ModelRun } from "./model-run";
import { choicesArbitrary, selectItem, type Choices } from "./step-choices";

/** Applies one action to the real system and, if the system accepts it, to the model. Returns whether it applied. */
type StepAction = (run: ModelRun, choices: Choices) => Promise<boolean> | boolean;
type StayAction = (run: ModelRun, choices: Choices, stay: ModelStay) => Promise<boolean>;

function toIsoString(time: number): string {
  return new Date(time).toISOString();
}

/** Calls `updateModel` if the server accepts the request. A refusal must be a conflict or a validation error. */
async function applyRequest<Data>(
  request: Promise<AxiosResponse<Data>>,
  updateModel: (data: Data) => unknown,
): Promise<boolean> {
  const { status, data } = await request;
  expect(status, JSON.stringify(data)).toBeOneOf([200, 201, 409, 422]);
  if (status < 300) {
    updateModel(data);
  }
  return status < 300;
}

function defineStayAction(isEligible: (stay: ModelStay) => boolean, applyAction: StayAction): StepAction {
  return (run, choices) => {
    const stays = run.stays.filter(isEligible);
    return stays.length > 0 && applyAction(run, choices, selectItem(stays, choices.stayIndex));
  };
}

const isOpen = (): boolean => true;
const isBooked = (stay: ModelStay): boolean => !stay.isInHouse;
const isInHouse = (stay: ModelStay): boolean => stay.isInHouse;
const hasKeycode = (stay: ModelStay): boolean => stay.keycodes.length > 0;

const createStay: StepAction = (run, { lockIndex, startIndex, endIndex }) => {
  const roomId = selectItem(run.roomLocks, lockIndex).spaceId;
  const start = selectItem(run.startTimes, startIndex);
  const end = selectItem(run.endTimes.filter((time) => time > start).slice(0, 4), endIndex);
  const guest = { guestName: "Elena Rossi", guestPhone: "+447700900142" };
  const body = { ...guest, roomId, checkInAt: toIsoString(start), checkOutAt: toIsoString(end) };
  return applyRequest(run.hotel.client.post<{ id: string }>("/stays", body), ({ id }) =>
    run.stays.push({ id, roomId, start, end, isInHouse: false, keycodes: [], grants: new Map() }),
  );
};

const issueKeycode = defineStayAction(isOpen, (run, choices, stay) => {
  const startTimes = [
    stay.start - EARLY_WINDOW_MS / 2,
    ...run.startTimes.filter((time) => time > stay.start && time < stay.end),
  ];
  const start = choices.setsStart ? selectItem(startTimes, choices.startIndex) : stay.start;
  const endTimes = [stay.end, ...run.endTimes.filter((time) => time > Math.max(start, Date.now()) && time < stay.end)];
  const end = choices.setsEnd ? selectItem(endTimes, choices.endIndex) : stay.end;
  const eligibleSpaceIds = [stay.roomId, ...run.commonLocks.map((lock) => lock.spaceId)];
  const spaceIds = eligibleSpaceIds.filter((_spaceId, index) => choices.spaceIndexes.includes(index));
  const request = run.hotel.client.post<Required<IssuedKeycode>>("/keycodes", {
    stayId: stay.id,
    spaceIds,
    channels: [],
    ...(choices.setsStart && { validFrom: toIsoString(start) }),
    validTo: toIsoString(end),
  });
  const spaces = {
    listsRoom: spaceIds.includes(stay.roomId),
    commonSpaceIds: spaceIds.filter((id) => id !== stay.roomId),
  };
  return applyRequest(request, ({ id, code }) => stay.keycodes.push({ id, code, start, end, ...spaces }));
});

const resendKeycode = defineStayAction(hasKeycode, ({ hotel }, { keycodeIndex }, stay) => {
  const keycode = selectItem(stay.keycodes, keycodeIndex);
  const request = hotel.client.post<Required<IssuedKeycode>>(`/keycodes/${keycode.id}/resend`, { channels: [] });
  return applyRequest(request, ({ id, code }) => Object.assign(keycode, { id, code }));
});

const revokeKeycode = defineStayAction(hasKeycode, ({ hotel }, { keycodeIndex }, stay) => {
  const keycode = selectItem(stay.keycodes, keycodeIndex);
  return applyRequest(hotel.client.delete(`/keycodes/${keycode.id}`), () => pull(stay.keycodes, [keycode]));
});

const setGrant = defineStayAction(isOpen, (run, { lockIndex, isEnabled }, stay) => {
  const grantableLocks = run.locks.filter((lock) => lock.spaceKind === "common" || lock.spaceId === stay.roomId);
  const lock = selectItem(grantableLocks, lockIndex);
  const request = run.hotel.client.patch("/grants", { stayId: stay.id, deviceIds: [lock.id], allowed: isEnabled });
  return applyRequest(request, () => stay.grants.set(lock.spaceId, isEnabled));
});

const checkInStay = defineStayAction(isBooked, ({ hotel }, _choices, stay) =>
  applyRequest(hotel.client.post(`/stays/${stay.id}/check-in`), () => checkIn(stay, Date.now())),
);

const checkOutStay = defineStayAction(isInHouse, ({ hotel, stays }, _choices, stay) =>
  applyRequest(hotel.client.post(`/stays/${stay.id}/check-out`), () => pull(stays, [stay])),
);

const cancelStay = defineStayAction(isOpen, ({ hotel, stays }, _choices, stay) =>
  applyRequest(hotel.client.post(`/stays/${stay.id}/cancel`), () => pull(stays, [stay])),
);

const changeStayDates = defineStayAction(isOpen, (run, choices, stay) => {
  const start = choices.setsStart ? selectItem(run.startTimes, choices.startIndex) : stay.start;
  const end = selectItem(
    run.endTimes.filter((time) => time > start),
    choices.endIndex,
  );
  const request = run.hotel.client.patch(`/stays/${stay.id}`, {
    ...(choices.setsStart && { checkInAt: toIsoString(start) }),
    checkOutAt: toIsoString(end),
  });
  return applyRequest(request, () => changeDates(stay, { start, end }, Date.now()));
});

const changeStayRoom = defineStayAction(isOpen, ({ hotel, roomLocks }, { lockIndex }, stay) => {
  const otherRoomLocks = roomLocks.filter((lock) => lock.spaceId !== stay.roomId);
  const roomId = selectItem(otherRoomLocks, lockIndex).spaceId;
  return applyRequest(hotel.client.patch(`/stays/${stay.id}`, { roomId }), () => moveToRoom(stay, roomId));
});

const approveEarlyRequest = defineStayAction(isBooked, async (run, { startIndex, lockIndex, isEnabled }, stay) => {
  const { client } = run.hotel;
  const earlierTimes = run.startTimes.filter((time) => time < stay.start).slice(-2);
  if (earlierTimes.length === 0) {
    return false;
  }
  const start = selectItem(earlierTimes, startIndex);
  const roomId = isEnabled ? stay.roomId : selectItem(run.roomLocks, lockIndex).spaceId;
  const body = { stayId: stay.id, requestedTime: toIsoString(start) };
  const { id } = await getResponseData(client.post<{ id: string }>("/early-requests", body));
  return applyRequest(
    client.patch(`/early-requests/${id}`, { status: "approved", roomId, approvedTime: body.requestedTime }),
    () => {
      moveToRoom(stay, roomId);
      advanceArrival(stay, start);
    },
  );
});

/** An overdue guest is in house, and the room's next guest has a keycode that is valid now. */
const createTurnover: StepAction = async (run, choices) => {
  const selectNewestStay = (): ModelRun => ({ ...run, stays: run.stays.slice(-1) });
  return (
    (await createStay(run, { ...choices, startIndex: 0, endIndex: 0 })) &&
    (await checkInStay(selectNewestStay(), choices)) &&
    (await createStay(run, { ...choices, startIndex: run.startTimes.findLastIndex((time) => time < Date.now()) })) &&
    issueKeycode(selectNewestStay(), { ...choices, setsStart: false, spaceIndexes: [0, 1] })
  );
};

function defineFaultAction(applyFault: (run: ModelRun, choices: Choices) => Promise<void> | void): StepAction {
  return async (run, choices) => {
    await applyFault(run, choices);
    return true;
  };
}

const setLockOnline = defineFaultAction(({ hotel, locks }, { lockIndex, isEnabled }) =>
  hotel.gateway.driver.updateDevice(selectItem(locks, lockIndex).gatewayDeviceId, { online: isEnabled }),
);
const setDriverMode = defineFaultAction(({ hotel }, { driverMode }) => hotel.gateway.driver.setMode(driverMode));
const setGatewayConnected = defineFaultAction(({ hotel }, { isEnabled }) => hotel.gateway.setConnected(isEnabled));
const restartGateway = defineFaultAction(({ hotel }) => hotel.gateway.restart());
const settleAndCompare = defineFaultAction(assertSettledLocks);

const ACTIONS_BY_WEIGHT: [number, Record<string, StepAction>][] = [
  [10, { issueKeycode }],
  [8, { createStay }],
  [4, { setGrant, approveEarlyRequest, settleAndCompare }],
  [3, { checkInStay, changeStayDates, changeStayRoom, resendKeycode, setLockOnline }],
  [2, { createTurnover, cancelStay, revokeKeycode, checkOutStay, setGatewayConnected, restartGateway }],
  [1, { setDriverMode }],
];

export const STEP_NAMES = ACTIONS_BY_WEIGHT.flatMap(([, actions]) => Object.keys(actions));

export interface ModelStep {
  name: string;
  applyTo(run: ModelRun): Promise<boolean> | boolean;
  /** fast-check prints this in a counterexample. */
  toString(): string;
}

function createStepArbitrary(name: string, applyAction: StepAction): fc.Arbitrary<ModelStep> {
  return choicesArbitrary.map((choices): ModelStep => ({
    name,
    applyTo: (run) => applyAction(run, choices),
    toString: () => name,
  }));
}

/** Random steps rarely reach a turnover by themselves, so each sequence starts with one. */
export function createStepsArbitrary(stepCount: number): fc.Arbitrary<ModelStep[]> {
  const stepArbitrary = fc.oneof(
    ...ACTIONS_BY_WEIGHT.flatMap(([weight, actions]) =>
      Object.entries(actions).map(([name, applyAction]) => ({
        weight,
        arbitrary: createStepArbitrary(name, applyAction),
      })),
    ),
  );
  return fc.tuple(
    createStepArbitrary("createTurnover", createTurnover),
    ...range(1, stepCount).map(() => stepArbitrary),
  );
}
