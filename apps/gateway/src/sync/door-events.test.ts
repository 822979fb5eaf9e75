import { expect, it } from "vitest";
import { waitUntil } from "../testing/test-environment";
import { startTestGateway } from "../testing/test-gateway";
import { CODE, createTestKeycode, LOCK_ID, MASTER_CODE, OTHER_CODE, revokeKeycode } from "../testing/test-keycodes";

it.each([
  [MASTER_CODE, { action: "keypad_entry", slotIndex: 1, keycodeId: null }],
  [OTHER_CODE, { action: "wrong_code", slotIndex: null, keycodeId: null }],
])("reports code %s, which Innlatch did not write, as %j", async (code, expectedEvent) => {
  const { server, driver } = await startTestGateway();
  driver.setSlotCode(LOCK_ID, 1, MASTER_CODE);

  driver.enterKeypadCode(LOCK_ID, code);

  expect(await waitUntil(() => server.listPayloads("door_event")[0])).toMatchObject(expectedEvent);
});

it("attributes each entry to the keycode that held the slot at that moment", async () => {
  const { server, gateway, driver } = await startTestGateway();
  const firstKeycode = await createTestKeycode(server, { endsInMs: 1_000 });
  const secondKeycode = await createTestKeycode(server, { code: OTHER_CODE, startsInMs: 1_000 });
  await gateway.sendSnapshot([firstKeycode, secondKeycode]);
  await gateway.waitForSyncStatus(firstKeycode, "confirmed");
  await gateway.disconnect();

  driver.enterKeypadCode(LOCK_ID, CODE);
  await gateway.attemptConnection(1_000);
  await waitUntil(() => gateway.getSlots()[1] === OTHER_CODE);
  driver.enterKeypadCode(LOCK_ID, OTHER_CODE);

  await gateway.reconnect();
  await gateway.drainEvents();
  expect(server.listPayloads("door_event")).toMatchObject([
    { slotIndex: 1, keycodeId: firstKeycode.id },
    { slotIndex: 1, keycodeId: secondKeycode.id },
  ]);
});

it("attributes an entry on an offline lock to a keycode that was revoked meanwhile", async () => {
  const { server, gateway, driver } = await startTestGateway();
  const keycode = await createTestKeycode(server);
  await gateway.installKeycodes(keycode);
  driver.updateDevice(LOCK_ID, { online: false });
  await gateway.sendSnapshot([revokeKeycode(keycode)]);

  driver.enterKeypadCode(LOCK_ID, CODE);
  driver.updateDevice(LOCK_ID, { online: true });

  expect(await waitUntil(() => server.listPayloads("door_event")[0])).toMatchObject({ keycodeId: keycode.id });
});
