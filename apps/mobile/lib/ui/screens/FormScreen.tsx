import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState, type ReactElement } from "react";
import { Button, type ButtonAction } from "../controls/Button";
import { ErrorNotice } from "../feedback/InlineNotice";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { runAfterSheetsClose } from "../sheets/sheet-queue";
import { ScrollContent } from "./ScrollContent";
import { StackScreen, type StackScreenProps } from "./StackScreen";

interface FormScreenProps extends StackScreenProps {
  /** The footer's button, which is a write. Anything in `footer` goes above it. */
  submit: ButtonAction;
  /** The save. Leaving needs no confirmation while it is pending or after it has succeeded. */
  mutation: { isPending: boolean; isSuccess: boolean };
  isDirty: boolean;
  /** An error that belongs to no field, shown above the button. */
  errorMessage?: string;
}

/** Asks before Close, Back, Android's back button or the iOS swipe removes the screen. */
function DiscardGuard({ isActive }: { isActive: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction !== null) {
      runAfterSheetsClose(() => navigation.dispatch(blockedAction));
    }
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title="Discard changes?"
      message="What you entered here hasn't been saved."
      isDestructive
      confirm={{ label: "Discard", isWrite: false, onPress: discardChanges }}
      cancelLabel="Keep editing"
    />
  );
}

/** A modal form: scrolling fields, a sticky submit button and the discard guard. */
export function FormScreen(props: FormScreenProps): ReactElement {
  const { submit, mutation, isDirty, errorMessage, footer, children, ...screenProps } = props;
  const formFooter = (
    <>
      <ErrorNotice message={errorMessage} />
      {footer}
      <Button isWrite isLoading={mutation.isPending} {...submit} />
    </>
  );
  return (
    <StackScreen isModal footer={formFooter} {...screenProps}>
      <ScrollContent>{children}</ScrollContent>
      <DiscardGuard isActive={isDirty && !mutation.isPending && !mutation.isSuccess} />
    </StackScreen>
  );
}
