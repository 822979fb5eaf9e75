import type { PairingToken } from "@innlatch/contracts";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { formatTime } from "@/lib/time";
import { Button, Card, Column, HeroCard, Row, SectionHeader, showToast, Spinner, Text, useIsNarrow } from "@/lib/ui";

export function PairingInstructions({
  pairing: { token, serverUrl, expiresAt },
}: {
  pairing: PairingToken;
}): ReactElement {
  const isNarrow = useIsNarrow();
  // Each option has its own line, because text wrapping can break between its two hyphens.
  const commandParts = [`pair --server ${serverUrl}`, `--token ${token}`];

  async function copyCommandArguments(): Promise<void> {
    await setStringAsync(commandParts.join(" "));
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
          variant={isNarrow ? "labelStrong" : "section"}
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
        <Column gap="none">
          {commandParts.map((commandPart) => (
            <Text key={commandPart} selectable variant="labelStrong">
              {commandPart}
            </Text>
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
