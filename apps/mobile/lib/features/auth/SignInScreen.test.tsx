import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { createTestAccount, OTHER_MEMBERSHIP, TEST_MEMBERSHIP } from "@/testing/fixtures";
import { renderApp } from "@/testing/render-app";
import { createErrorResponse } from "@/testing/stub-server";
import { createSignedOutSession } from "@/testing/test-session";

async function submitCredentials(email = "maya@example.com", password = "a password") {
  await fireEventAsync.changeText(screen.getByLabelText("E-mail"), email);
  await fireEventAsync.changeText(screen.getByLabelText("Password"), password);
  await fireEventAsync.press(screen.getByRole("button", { name: "Sign in" }));
}

it("opens Sign in for a deep link while signed out", async () => {
  await renderApp(await createSignedOutSession(), "/stays");

  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

it("opens the tabs for a user with one property", async () => {
  await renderApp(await createSignedOutSession());

  await submitCredentials();

  await waitFor(() => expect(screen.getByText("More")).toBeOnTheScreen());
});

it("opens the property picker for a user with two properties", async () => {
  await renderApp(await createSignedOutSession(createTestAccount([TEST_MEMBERSHIP, OTHER_MEMBERSHIP])));

  await submitCredentials();

  await waitFor(() => expect(screen.getByRole("button", { name: /The Old Mill/ })).toBeOnTheScreen());
});

it("shows an inline error and keeps the input for wrong credentials", async () => {
  const session = await createSignedOutSession();
  session.server.setHandler("POST /auth/login", () => createErrorResponse(401, "invalid_credentials"));
  await renderApp(session);

  await submitCredentials();

  await waitFor(() => expect(screen.getByText("That e-mail and password don't match.")).toBeOnTheScreen());
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("a password");
});

it("shows a field error and sends nothing for a malformed e-mail address", async () => {
  const session = await createSignedOutSession();
  await renderApp(session);

  await submitCredentials("maya");

  await waitFor(() => expect(screen.getByText("Enter an e-mail address like name@example.com.")).toBeOnTheScreen());
  expect(session.server.getRequests("POST /auth/login")).toEqual([]);
});
