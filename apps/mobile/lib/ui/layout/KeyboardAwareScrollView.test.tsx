import { fireEvent, render, screen } from "@testing-library/react-native";
import { Keyboard, ScrollView, TextInput } from "react-native";
import { KeyboardAwareScrollView } from "./KeyboardAwareScrollView";

const VIEWPORT_HEIGHT = 300;

/** Returns the offsets to which the view scrolls when the keyboard leaves it VIEWPORT_HEIGHT. */
function listScrollOffsets({ inputTop, inputHeight = 52, isKeyboardVisible = true }) {
  const input = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 280, inputHeight) };
  jest.spyOn(Keyboard, "isVisible").mockReturnValue(isKeyboardVisible);
  TextInput.State = { currentlyFocusedInput: () => input };
  jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue({});
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  render(<KeyboardAwareScrollView />);

  fireEvent(screen.root, "layout", { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  return scrollTo.mock.calls.map(([{ y }]) => y);
}

it("scrolls a covered input, its error and the button under it above the keyboard", () => {
  expect(listScrollOffsets({ inputTop: 400 })).toEqual([254]);
});

it("keeps the label of an input taller than the viewport in view", () => {
  expect(listScrollOffsets({ inputTop: 400, inputHeight: 500 })).toEqual([368]);
});

it("does not scroll when the input is in view", () => {
  expect(listScrollOffsets({ inputTop: 100 })).toEqual([]);
});

it("does not scroll while the keyboard is hidden", () => {
  expect(listScrollOffsets({ inputTop: 400, isKeyboardVisible: false })).toEqual([]);
});
