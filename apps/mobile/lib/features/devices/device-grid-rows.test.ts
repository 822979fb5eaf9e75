import { createDeviceGridRows } from "./device-grid-rows";

describe("createDeviceGridRows", () => {
  it("starts a new row for each space", () => {
    const [first, second, third, fourth] = ["room", "room", "room", "gym"].map((spaceId, id) => ({ id, spaceId }));

    expect(createDeviceGridRows([first, second, third, fourth])).toEqual([
      { first, second, isFirstOfSpace: true },
      { first: third, isFirstOfSpace: false },
      { first: fourth, isFirstOfSpace: true },
    ]);
  });
});
