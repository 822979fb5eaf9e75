import { render, screen } from "@testing-library/react-native";
import { Text } from "./Text";

it("renders a room name with a no-break space", () => {
  render(<Text>Room 101</Text>);

  expect(screen.root.children).toEqual(["Room\u00a0101"]);
});

it("leaves selectable text unchanged", () => {
  render(<Text selectable>Room 101</Text>);

  expect(screen.root.children).toEqual(["Room 101"]);
});

it.each([
  ["body", 2],
  ["subtitle", 1.6],
  ["title", 1.4],
] as const)("limits the font scale of the %s variant to %d", (variant, expectedScale) => {
  render(<Text variant={variant}>Keycodes</Text>);

  expect(screen.root).toHaveProp("maxFontSizeMultiplier", expectedScale);
});
