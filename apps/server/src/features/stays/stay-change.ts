import type { ChangeStayBody, StayDetail } from "@innlatch/contracts";
import { computeChangedKeycodeWindow, type TimeInterval } from "@innlatch/domain";
import { isEqual } from "es-toolkit";
import type { Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import type { ServerContext } from "../../server-context";
import type { Member } from "../auth/actor";
import { reconcileEarlyRequest } from "../early-requests/overtaken-requests";
import { replaceGuestLink } from "../guest-link/guest-link-reset";
import { listActiveKeycodeRows, updateKeycodeRows } from "../keycodes/keycode-repository";
import { requestKeycodeRevocation } from "../keycodes/keycode-revocation";
import { syncRoomKeycodes } from "../lock-sync/lock-sync-service";
import { hasMessagedRecipient } from "../messages/message-repository";
import { recordOperation } from "../operations/record-operation";
import type { PropertyRow } from "../properties/property-repository";
import { normalizePhoneNumber } from "./phone-numbers";
import { assertNoOverlap } from "./room-occupancy";
import { getStayRow, updateStayRow, type StayRow } from "./stay-repository";
import { moveStayToRoom, type StayDates } from "./stay-room-move";
import { getStayDetail } from "./stay-service";
import {
  assertStayStatus,
  parseCheckInAt,
  parseCheckOutAt,
  validateCheckInChange,
  validateStayDates,
} from "./stay-validation";

const CONTACT_FIELDS = ["guestPhone", "guestEmail"] as const;
const EDITABLE_FIELDS = ["guestName", ...CONTACT_FIELDS, "roomId", "checkInAt", "checkOutAt"] as const;

type StayValues = Pick<StayRow, (typeof EDITABLE_FIELDS)[number]>;

/** The stay's values with `body` applied. */
function parseStayValues({ countryCode, timeZone }: PropertyRow, stay: StayRow, body: ChangeStayBody): StayValues {
  return {
    guestName: body.guestName ?? stay.guestName,
    guestPhone:
      body.guestPhone === undefined
        ? stay.guestPhone
        : normalizePhoneNumber(body.guestPhone, countryCode, "guestPhone"),
    guestEmail: body.guestEmail === undefined ? stay.guestEmail : body.guestEmail,
    roomId: body.roomId ?? stay.roomId,
    checkInAt: body.checkInAt === undefined ? stay.checkInAt : parseCheckInAt(body.checkInAt, timeZone),
    checkOutAt: body.checkOutAt === undefined ? stay.checkOutAt : parseCheckOutAt(body.checkOutAt, timeZone),
  };
}

function toInterval(start: Date, end: Date): TimeInterval {
  return { startMs: start.getTime(), endMs: end.getTime() };
}

async function updateKeycodeWindows(
  transaction: Transaction,
  member: Member,
  stay: StayRow,
  dates: StayDates,
): Promise<void> {
  const change = {
    previousStay: toInterval(stay.checkInAt, stay.checkOutAt),
    nextStay: toInterval(dates.checkInAt, dates.checkOutAt),
    earlyWindowMinutes: member.property.earlyWindowMinutes,
    nowMs: Date.now(),
  };
  for (const keycode of await listActiveKeycodeRows(transaction, stay)) {
    const window = computeChangedKeycodeWindow(toInterval(keycode.validFrom, keycode.validTo), change);
    if (window === null) {
      await requestKeycodeRevocation(transaction, member, { stay, keycodeIds: [keycode.id], cause: "stay_change" });
    } else {
      await updateKeycodeRows(transaction, member.propertyId, [keycode.id], {
        validFrom: new Date(window.startMs),
        validTo: new Date(window.endMs),
      });
    }
  }
}

function listReplacedRecipients(stay: StayRow, values: StayValues): string[] {
  return CONTACT_FIELDS.filter((field) => values[field] !== stay[field]).flatMap((field) => stay[field] ?? []);
}

export async function changeStay(
  context: ServerContext,
  member: Member,
  stayId: string,
  body: ChangeStayBody,
): Promise<StayDetail> {
  const { property } = member;
  await runPropertyTransaction(context.database, property.id, async (transaction) => {
    const stay = await getStayRow(transaction, property.id, stayId);
    assertStayStatus(stay, ["booked", "in_house"]);
    const values = parseStayValues(property, stay, body);
    const { roomId, checkInAt, checkOutAt } = values;
    const changedFields = EDITABLE_FIELDS.filter((field) => !isEqual(values[field], stay[field]));
    if (changedFields.length === 0) {
      return;
    }

    // An early check-in can make a stay longer than the limit, which must not block other changes.
    const isDateChange = changedFields.includes("checkInAt") || changedFields.includes("checkOutAt");
    if (isDateChange) {
      validateStayDates(checkInAt, checkOutAt);
      validateCheckInChange(stay, checkInAt);
    }

    const isRoomMove = changedFields.includes("roomId");
    if (isRoomMove) {
      await moveStayToRoom(transaction, member, stay, roomId, values);
    } else {
      const startsAt = stay.roomChangedAt ?? checkInAt;
      await assertNoOverlap(transaction, property, { roomId, startsAt, endsAt: checkOutAt, excludedStayId: stayId });
    }
    await updateStayRow(transaction, stayId, values);
    await recordOperation(transaction, member, {
      action: "stay_change",
      stayId,
      spaceId: roomId,
      params: {
        changedFields,
        startsAt: checkInAt.toISOString(),
        endsAt: checkOutAt.toISOString(),
        previousSpaceId: isRoomMove ? stay.roomId : undefined,
      },
    });

    const changedStay = { ...stay, ...values };
    if (isDateChange) {
      await updateKeycodeWindows(transaction, member, stay, values);
      await reconcileEarlyRequest(transaction, property, changedStay);
    }
    // A stranger may have received the link.
    if (await hasMessagedRecipient(transaction, stayId, listReplacedRecipients(stay, values))) {
      await replaceGuestLink(transaction, context.settings, member, changedStay, "stay_change");
    }
    await syncRoomKeycodes(transaction, member, [stay.roomId, roomId], "stay_change");
    await publishEntityChange(transaction, property.id, ["stays", "keycodes", "grants"]);
  });
  return getStayDetail(context, property, stayId);
}
