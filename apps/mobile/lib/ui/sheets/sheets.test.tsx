import { fireEvent, render, screen, within } from "@testing-library/react-native";
import { Dimensions, ScrollView } from "react-native";
import { useConnectivityStore } from "@/lib/api/connectivity-store";
import { BottomSheet, ConfirmSheet, Text } from "@/lib/ui";
import { ScreenFocusContext } from "../screens/screen-focus-context";

function SiblingSheets({ openTitle }) {
  return ["First", "Second"].map((title) => (
    <BottomSheet key={title} title={title} isOpen={title === openTitle} onClose={jest.fn()}>
      <Text>Content</Text>
    </BottomSheet>
  ));
}

it("presents a sheet only after the previous one is dismissed", async () => {
  render(<SiblingSheets openTitle="First" />);

  screen.rerender(<SiblingSheets openTitle="Second" />);

  expect(screen.queryByText("Second")).toBeNull();
  await screen.findByText("Second");
  expect(screen.queryByText("First")).toBeNull();
});

it("presents the focused screen's sheet while a covered screen has one open", () => {
  render(
    <>
      <ScreenFocusContext value={false}>
        <SiblingSheets openTitle="First" />
      </ScreenFocusContext>
      <SiblingSheets openTitle="Second" />
    </>,
  );

  expect(screen.getByRole("heading")).toHaveTextContent("Second");
});

it("disables the confirmation but not Cancel while offline", () => {
  useConnectivityStore.setState({ hasNetwork: false });
  const confirm = { label: "Unlock", onPress: jest.fn() };

  render(<ConfirmSheet isOpen title="Unlock?" message="The door opens." confirm={confirm} onClose={jest.fn()} />);

  expect(screen.getByRole("button", { name: "Unlock" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Cancel" })).toBeEnabled();
});

it.each([
  { height: 667, fontScale: 1, isFooterScrollable: false },
  { height: 380, fontScale: 1, isFooterScrollable: true },
  { height: 667, fontScale: 2, isFooterScrollable: true },
])(
  "scrolls the footer at height $height and fontScale $fontScale: $isFooterScrollable",
  ({ height, fontScale, isFooterScrollable }) => {
    Dimensions.set({ window: { width: 375, height: 667, scale: 2, fontScale } });
    render(
      <BottomSheet isOpen title="Decline?" onClose={jest.fn()} footer={<Text>Footer</Text>}>
        <Text>Content</Text>
      </BottomSheet>,
    );

    fireEvent(screen.getByRole("heading"), "layout", { nativeEvent: { layout: { height } } });

    const scrollContent = within(screen.UNSAFE_getByType(ScrollView));
    expect(screen.getByText("Footer")).toBeOnTheScreen();
    expect(scrollContent.queryByText("Footer") !== null).toBe(isFooterScrollable);
  },
);
