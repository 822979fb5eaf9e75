import { render, screen } from "@testing-library/react-native";
import { Text } from "./Text";

it("applies the line break rules to its text", () => {
  render(<Text>Early check-in</Text>);

  expect(screen.root.children).toEqual(["Early check\u2011in"]);
});

it("keeps the original text as its accessible name", () => {
  render(<Text>Early check-in</Text>);

  expect(screen.root).toHaveAccessibleName("Early check-in");
});

it("leaves selectable text unchanged", () => {
  render(<Text selectable>Early check-in</Text>);

  expect(screen.root.children).toEqual(["Early check-in"]);
});
