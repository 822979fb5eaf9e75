import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { IconBadge, ListRow, RoomBadge } from "@/lib/ui";

function setWindowMetrics(width: number, fontScale: number) {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale } });
}

it.each([
  [1, 320, 1],
  [0, 390, 2],
])("renders %i icon badges at width %i and fontScale %i", (expectedCount, width, fontScale) => {
  setWindowMetrics(width, fontScale);

  render(<ListRow icon="notifications-outline" title="Notifications" />);

  expect(screen.UNSAFE_queryAllByType(IconBadge)).toHaveLength(expectedCount);
});

it.each([1, 2])("renders the leading element and the action once at fontScale %i", (fontScale) => {
  setWindowMetrics(390, fontScale);

  render(
    <ListRow leading={<RoomBadge name="101" />} title="Elena Rossi" action={{ label: "Resend", onPress: jest.fn() }} />,
  );

  expect(screen.getByRole("img", { name: "101" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Resend" })).toBeOnTheScreen();
});
