import type { ReactElement } from "react";
import type { ColorName } from "@/lib/theme";
import { Row } from "../layout/Flex";
import { Text } from "./Text";

/** A long address wraps before its "@" instead of inside a word. */
export function EmailAddress({ email, color }: { email: string; color: ColorName }): ReactElement {
  return (
    <Row accessible gap="none" isWrapping>
      {email.split(/(?=@)/).map((part) => (
        <Text key={part} variant="caption" color={color}>
          {part}
        </Text>
      ))}
    </Row>
  );
}
