import { MAX_TEMPERATURE_C, MIN_TEMPERATURE_C } from "@innlatch/domain";
import { useState, type ReactElement } from "react";
import { Button, Card, Column, IconButton, playHaptic, Row, Text, useIsDisabled } from "@/lib/ui";
import { CommandNotice } from "./CommandNotice";
import { DeviceStatusCaption, type DeviceControlProps } from "./DeviceStatusCaption";
import { clampTemperature } from "./dial-geometry";
import { ThermostatDial } from "./ThermostatDial";
import { useDeviceCommand } from "./use-device-command";

/** Where the knob starts when the thermostat has not reported a setpoint. */
const INITIAL_TEMPERATURE_C = 21;
/** The dial has a fixed size, so larger text would overlap its arc. */
const LABEL_PROPS = { color: "muted", maxFontSizeMultiplier: 1.4 } as const;

export function ThermostatControl({ device, updatedAtMs }: DeviceControlProps): ReactElement {
  const command = useDeviceCommand(device.id);
  const [draftC, setDraftC] = useState<number>();
  const isDisabled = useIsDisabled({ isWrite: true, isDisabled: command.isPending });
  const { temperatureC: setpointC, ambientTemperatureC } = device.state;
  const requestedC = command.isPending ? command.body?.params?.temperatureC : draftC;
  const displayedC = requestedC ?? setpointC;
  const dialC = displayedC ?? INITIAL_TEMPERATURE_C;

  function changeDraft(temperatureC: number): void {
    if (temperatureC !== displayedC) {
      playHaptic("selection");
      setDraftC(temperatureC === setpointC ? undefined : temperatureC);
    }
  }

  function sendDraft(): void {
    command.send({ action: "set_temperature", params: { temperatureC: draftC } });
    setDraftC(undefined);
  }

  return (
    <>
      <Card>
        <Column align="center">
          <ThermostatDial temperatureC={dialC} isDisabled={isDisabled} onChange={changeDraft}>
            <Text variant="overline" {...LABEL_PROPS}>
              {requestedC === undefined ? "Set to" : "Change to"}
            </Text>
            <Text role="status" accessibilityLiveRegion="polite" variant="display" isTabular>
              {displayedC ?? "–"}°
            </Text>
            {ambientTemperatureC !== undefined && (
              <Text variant="caption" {...LABEL_PROPS}>
                Room is {ambientTemperatureC} °C
              </Text>
            )}
          </ThermostatDial>
          <Row gap="gutter">
            <Text aria-hidden variant="caption" {...LABEL_PROPS}>
              {MIN_TEMPERATURE_C}°
            </Text>
            <IconButton
              variant="tonal"
              isLarge
              icon="remove"
              label="Decrease temperature"
              isDisabled={isDisabled || dialC <= MIN_TEMPERATURE_C}
              onPress={() => changeDraft(clampTemperature(Math.ceil(dialC) - 1))}
            />
            <IconButton
              variant="tonal"
              isLarge
              icon="add"
              label="Increase temperature"
              isDisabled={isDisabled || dialC >= MAX_TEMPERATURE_C}
              onPress={() => changeDraft(clampTemperature(Math.floor(dialC) + 1))}
            />
            <Text aria-hidden variant="caption" {...LABEL_PROPS}>
              {MAX_TEMPERATURE_C}°
            </Text>
          </Row>
          <DeviceStatusCaption device={device} updatedAtMs={updatedAtMs} />
        </Column>
        {requestedC !== undefined && (
          <Button label={`Set to ${requestedC} °C`} isWrite isLoading={command.isPending} onPress={sendDraft} />
        )}
      </Card>
      {draftC === undefined && <CommandNotice device={device} command={command} />}
    </>
  );
}
