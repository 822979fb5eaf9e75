import type { ReactElement } from "react";
import type { ColorName } from "@/lib/theme";
import { Row } from "../layout/Flex";
import { Text } from "./Text";

/** About one line of a card on a 320-point screen. */
const MAX_UNSPLIT_LENGTH = 34;

/** A long address wraps before its "@" instead of inside a word. */
export function EmailAddress({ email, color }: { email: string; color: ColorName }): ReactElement {
  const parts = email.length > MAX_UNSPLIT_LENGTH ? email.split(/(?=@)/) : [email];
  return (
    <Row accessible gap="none" isWrapping>
      {parts.map((part) => (
        <Text key={part} selectable variant="caption" color={color}>
          {part}
        </Text>
      ))}
    </Row>
  );
}
