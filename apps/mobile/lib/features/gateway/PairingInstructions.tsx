import type { PairingToken } from "@innlatch/contracts";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { formatTime } from "@/lib/time";
import {
  Button,
  Card,
  Column,
  HeroCard,
  Row,
  SectionHeader,
  showToast,
  Spinner,
  Text,
  useIsNarrow,
  useIsTextLarge,
} from "@/lib/ui";

export function PairingInstructions({
  pairing: { token, serverUrl, expiresAt },
}: {
  pairing: PairingToken;
}): ReactElement {
  const isNarrow = useIsNarrow();
  const wordGap = useIsTextLarge() ? "sm" : "xs";
  // Each word is its own element, because text wrapping would break an option or the token at a hyphen.
  const commandLines = [
    ["pair", "--server", serverUrl],
    ["--token", token],
  ];

  async function copyCommandArguments(): Promise<void> {
    await setStringAsync(commandLines.flat().join(" "));
    showToast("Copied");
  }

  return (
    <>
      <HeroCard variant="keycode" gap="sm">
        <Text variant="overline" color="onHeroMuted">
          Pairing code
        </Text>
        <Text
          selectable
          variant={isNarrow ? "bodyStrong" : "section"}
          color="brass"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {token}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          Works once, until {formatTime(expiresAt)}
        </Text>
      </HeroCard>
      <SectionHeader title="On the gateway's computer" />
      <Card>
        <Text color="muted">Run the Innlatch gateway program with this command, then start it.</Text>
        <Column gap="xs">
          {commandLines.map((words) => (
            <Row key={words[0]} accessible gap={wordGap} isWrapping>
              {words.map((word) => (
                <Text key={word} variant="labelStrong">
                  {word}
                </Text>
              ))}
            </Row>
          ))}
        </Column>
        <Button
          variant="tonal"
          size="compact"
          icon="copy-outline"
          label="Copy command"
          onPress={copyCommandArguments}
        />
      </Card>
      <Row justify="center" isWrapping>
        <Spinner />
        <Text variant="caption" color="muted">
          Waiting for the gateway
        </Text>
      </Row>
    </>
  );
}
