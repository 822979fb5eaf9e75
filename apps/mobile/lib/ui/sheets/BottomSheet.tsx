import { use, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "@/lib/theme";
import { Column } from "../layout/Flex";
import { KeyboardAwareScrollView } from "../layout/KeyboardAwareScrollView";
import { SheetFrame, ShortSheetContext, type SheetProps } from "./SheetFrame";

interface SheetBodyProps {
  children: ReactNode;
  /** Buttons that stay visible under the scrolling content. In a short sheet they scroll with it. */
  footer?: ReactNode;
}

export function SheetFooter({ children }: { children: ReactNode }): ReactElement {
  return <Column style={styles.footer}>{children}</Column>;
}

/** The scrolling content and the footer of a SheetFrame, for a component whose state should reset on each opening. */
export function SheetBody({ children, footer }: SheetBodyProps): ReactElement {
  const isShort = use(ShortSheetContext);
  const hasFixedFooter = Boolean(footer) && !isShort;
  return (
    <>
      <KeyboardAwareScrollView
        alwaysBounceVertical={false}
        style={[styles.scroll, hasFixedFooter && styles.scrollAboveFooter]}
        contentContainerStyle={[styles.content, hasFixedFooter && styles.contentAboveFooter]}
      >
        {children}
        {isShort && footer}
      </KeyboardAwareScrollView>
      {hasFixedFooter && <SheetFooter>{footer}</SheetFooter>}
    </>
  );
}

export function BottomSheet({ children, footer, ...sheetProps }: SheetProps & SheetBodyProps): ReactElement {
  return (
    <SheetFrame {...sheetProps}>
      <SheetBody footer={footer}>{children}</SheetBody>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.card },
  // Half of the bottom spacing is outside the scroll view, so that overflowing content is clipped clear of the buttons.
  scrollAboveFooter: { marginBottom: SPACING.sm },
  contentAboveFooter: { paddingBottom: SPACING.sm },
  footer: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.card },
});
