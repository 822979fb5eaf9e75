import {
  createArrivingStay,
  createTestEarlyRequest,
  createTestKeycode,
  createTestMember,
  fetchEarlyRequest,
  fetchKeycode,
  fetchMessageLogs,
  fetchOperations,
  fetchStay,
  getLocalTimeInDays,
  sendEarlyDecision,
  waitForMessageResults,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

describe("approval", () => {
  it("sets checkInAt and validFrom to the requested time", async ({ hotel }) => {
    const stay = await createArrivingStay(hotel, 3);
    const keycode = await createTestKeycode(hotel, stay);
    const request = await createTestEarlyRequest(hotel, stay);

    await sendEarlyDecision(hotel, request);

    expect(await fetchStay(hotel, stay)).toMatchObject({
      checkInAt: request.requestedTime,
      pendingEarlyRequestTime: null,
    });
    expect(await fetchKeycode(hotel, keycode)).toMatchObject({ validFrom: request.requestedTime });
  });

  it("records who decided", async ({ hotel }) => {
    const request = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 3));
    const staff = await createTestMember(hotel, { name: "Daniel Reyes" });

    const { data } = await sendEarlyDecision(staff, request);

    expect(data).toMatchObject({ status: "approved", decidedBy: staff.id, decidedByName: "Daniel Reyes" });
    expect(await fetchOperations(hotel, { action: "early_approve" })).toMatchObject([
      { actorId: staff.id, stayId: request.stayId },
    ]);
  });

  it("sends a later approvedTime to the guest on each channel", async ({ hotel, backend }) => {
    const stay = await createArrivingStay(hotel, 3, { guestPhone: "+447700900601", guestEmail: "ines@mail.example" });
    const request = await createTestEarlyRequest(hotel, stay);

    await sendEarlyDecision(hotel, request, { approvedTime: getLocalTimeInDays(hotel, 3, "12:30") });
    await waitForMessageResults(hotel, stay);

    expect(backend.smsInbox.messages.find(({ to }) => to === stay.guestPhone)?.body).toMatch(/Room 101 .* 12:30/);
    expect((await fetchEarlyRequest(hotel, request)).decisionMessages).toEqual([
      { channel: "sms", status: "sent" },
      { channel: "email", status: "sent" },
    ]);
  });

  it.for([
    { validFrom: "13:00", expected: "13:00" },
    { validFrom: "13:45", expected: "13:30" },
    { validFrom: "18:00", expected: "18:00" },
  ])("for 13:30 leaves a keycode from $validFrom starting at $expected", async ({ validFrom, expected }, { hotel }) => {
    const stay = await createArrivingStay(hotel, 3);
    const keycode = await createTestKeycode(hotel, stay, { validFrom: getLocalTimeInDays(hotel, 3, validFrom) });

    await sendEarlyDecision(hotel, await createTestEarlyRequest(hotel, stay, "13:30"));

    expect((await fetchKeycode(hotel, keycode)).validFrom).toContain(`T${expected}`);
  });

  it("keeps a requested time that has passed", async ({ hotel }) => {
    const request = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, -1));

    const { data } = await sendEarlyDecision(hotel, request);

    expect(data.stay.checkInAt).toBe(request.requestedTime);
  });

  it.for([
    { dayCount: 3, time: "09:30", expected: /asking for 10:00/ },
    { dayCount: 3, time: "14:00", expected: /already from 14:00/ },
    { dayCount: 2, time: "12:00", expected: /on the arrival day/ },
  ])("returns 422 for an approvedTime of $time on day $dayCount", async ({ dayCount, time, expected }, { hotel }) => {
    const request = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 3), "10:00");

    const response = await sendEarlyDecision(hotel, request, {
      approvedTime: getLocalTimeInDays(hotel, dayCount, time),
    });

    expect(response.status).toBe(422);
    expect(response.data).toHaveProperty("fields.approvedTime", expect.stringMatching(expected));
  });
});

describe("decline", () => {
  it("sends the reason and keeps checkInAt", async ({ hotel, backend }) => {
    const stay = await createArrivingStay(hotel, 3, { guestPhone: "+447700900602" });
    const request = await createTestEarlyRequest(hotel, stay);

    const { data } = await sendEarlyDecision(hotel, request, { status: "declined", reason: " Fully  booked " });
    await waitForMessageResults(hotel, stay);

    expect(data).toMatchObject({ status: "declined", reason: "Fully booked", stay: { checkInAt: stay.checkInAt } });
    expect(backend.smsInbox.messages.find(({ to }) => to === stay.guestPhone)?.body).toContain("Fully booked");
  });

  it("sends a pasted reason as one line of its own", async ({ hotel, backend }) => {
    const stay = await createArrivingStay(hotel, 3, { guestPhone: "+447700900603" });
    const request = await createTestEarlyRequest(hotel, stay);

    await sendEarlyDecision(hotel, request, { status: "declined", reason: "\u200eWe’re\u00a0full.\r\nSorry! 🙏" });

    await waitForMessageResults(hotel, stay);
    expect(backend.smsInbox.messages.find(({ to }) => to === stay.guestPhone)?.body).toContain(
      "\nReason: We’re full. Sorry! 🙏\n",
    );
  });

  it.for([undefined, "  "])("returns 422 when reason is %j", async (reason, { hotel }) => {
    const request = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 3));

    const response = await sendEarlyDecision(hotel, request, { status: "declined", reason });

    expect(response).toMatchObject({ status: 422, data: { fields: { reason: "Choose a reason or write your own." } } });
  });

  it("allows a new request for the stay", async ({ hotel }) => {
    const stay = await createArrivingStay(hotel, 3);
    const declinedRequest = await createTestEarlyRequest(hotel, stay);
    await sendEarlyDecision(hotel, declinedRequest, { status: "declined", reason: "Fully booked" });

    const newRequest = await createTestEarlyRequest(hotel, stay, "13:00");

    expect(newRequest.status).toBe("pending");
    expect((await fetchEarlyRequest(hotel, declinedRequest)).status).toBe("declined");
  });
});

describe("simultaneous decisions", () => {
  it.for([{ status: "approved" }, { status: "declined", reason: "Fully booked" }] as const)(
    "send one message when an approval races with status $status",
    async (otherDecision, { hotel }) => {
      const stay = await createArrivingStay(hotel, 3);
      const request = await createTestEarlyRequest(hotel, stay);
      const staff = await createTestMember(hotel);

      const responses = await Promise.all([
        sendEarlyDecision(hotel, request),
        sendEarlyDecision(staff, request, otherDecision),
      ]);

      expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
        { status: 409, data: { code: "already_decided" } },
      ]);
      expect(await fetchMessageLogs(hotel, stay)).toHaveLength(1);
    },
  );
});
