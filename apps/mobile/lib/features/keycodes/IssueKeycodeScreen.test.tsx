import { screen, waitFor } from "@testing-library/react-native";
import { queryClient } from "@/lib/api";
import { createKeycodeFixture } from "@/testing/keycode-fixtures";
import { pressButton } from "@/testing/press-button";
import { renderApp } from "@/testing/render-app";
import { createStayFixture } from "@/testing/stay-fixtures";
import { createSignedInSession } from "@/testing/test-session";

const STAY = createStayFixture({
  id: "00000000-0000-0000-0000-000000000001",
  roomId: "00000000-0000-0000-0000-000000000002",
  guestEmail: "elena@mail.example",
  checkOutAt: "2099-06-13T11:00:00.000+02:00",
});

async function renderIssueScreen(smsAvailability = "available") {
  const session = await createSignedInSession();
  session.server.setHandler(`GET /stays/${STAY.id}/keycode-options`, () => ({
    body: {
      stay: STAY,
      spaces: [{ id: STAY.roomId, name: "101", kind: "room", isDefaultKeycodeSpace: false, locks: [] }],
      occupant: null,
      activeKeycodeCount: 0,
      messagePreviews: [
        { channel: "sms", availability: smsAvailability, subject: "", body: "Hi Elena" },
        { channel: "email", availability: "available", subject: "Your code", body: "Dear Elena" },
      ],
    },
  }));
  session.server.setHandler("POST /keycodes", () => ({
    status: 201,
    body: { ...createKeycodeFixture(), code: "004947" },
  }));
  await renderApp(session, `/keycodes/new?stayId=${STAY.id}`);
  return session;
}

async function issueKeycode(smsAvailability) {
  const session = await renderIssueScreen(smsAvailability);
  await pressButton("Issue and send");
  await screen.findByText("Keycode issued");
  return session.server.getRequests("POST /keycodes");
}

it("shows the code with its leading zeros", async () => {
  await issueKeycode();

  expect(screen.getByText("004 947")).toBeOnTheScreen();
});

it("keeps the code out of the query cache", async () => {
  await issueKeycode();

  expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain("004947");
});

it("defaults to e-mail when SMS is not configured", async () => {
  const [request] = await issueKeycode("not_configured");

  expect(request?.body).toEqual({ stayId: STAY.id, spaceIds: [STAY.roomId], channels: ["email"] });
});

it("warns that a disabled template sends nothing", async () => {
  await renderIssueScreen("template_disabled");

  await waitFor(() => expect(screen.getByText(/^The SMS template is switched off/)).toBeOnTheScreen());
});
