import { createFormControl } from "react-hook-form";
import { ApiError } from "./api-error";
import { setFormErrors } from "./form-errors";

const STAY = {
  roomName: "101",
  guestName: "Freya Lindqvist",
  checkInAt: "2027-06-10T15:00:00.000+02:00",
  checkOutAt: "2027-06-12T11:00:00.000+02:00",
};

it.each([
  ["guestPhone", "Check the number.", { code: "validation_failed", fields: { guestPhone: "Check the number." } }],
  ["spaceIds", "Choose one.", { code: "validation_failed", fields: { "spaceIds.0": "Choose one." } }],
  ["root", "Choose a stay.", { code: "validation_failed", fields: { stayId: "Choose a stay." } }],
  ["root", "Room 101 is booked for Freya Lindqvist, 10–12 June.", { code: "stay_overlap", details: { stay: STAY } }],
  [
    "root",
    "This property still has 1 active keycode. Revoke each keycode first.",
    { code: "property_in_use", details: { keycodeCount: 1 } },
  ],
  ["root", "Only an admin can do this.", { code: "forbidden" }],
])('sets the %s error to "%s"', (fieldName, expectedMessage, response) => {
  const form = createFormControl({ defaultValues: { guestPhone: "", spaceIds: [] } });

  setFormErrors(form, new ApiError({ message: "Technical message", ...response }));

  expect(form.getFieldState(fieldName).error.message).toBe(expectedMessage);
});

it("sets a conflict on the field that fieldByErrorCode gives for its code", () => {
  const form = createFormControl({ defaultValues: { email: "" } });

  setFormErrors(form, new ApiError({ message: "Technical message", code: "member_exists" }), {
    member_exists: "email",
  });

  expect([form.getFieldState("email").invalid, form.getFieldState("root").invalid]).toEqual([true, false]);
});
