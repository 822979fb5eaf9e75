import { render, screen } from "@testing-library/react-native";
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
