import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useIsAdmin } from "@/lib/session";
import { formatCount } from "@/lib/text";
import { SPACING } from "@/lib/theme";
import { Column, ListRow, MenuRow, ProgressBar, Row, RowGroup, Text, type IconName } from "@/lib/ui";

interface SetupChecklistProps {
  roomCount: number;
  deviceCount: number;
  isGatewayPaired: boolean;
  hasStay: boolean;
}

interface SetupStep {
  title: string;
  hint: string;
  doneText: string;
  isDone: boolean;
  icon: IconName;
  href: Href;
}

function listSetupSteps({ roomCount, deviceCount, isGatewayPaired, hasStay }: SetupChecklistProps): SetupStep[] {
  return [
    {
      title: "Add your rooms",
      hint: "A whole floor at once, like 101–120",
      doneText: `${formatCount(roomCount, "room")} added`,
      isDone: roomCount > 0,
      icon: "bed-outline",
      href: "/spaces",
    },
    {
      title: "Pair the gateway",
      hint: "It connects your locks to Innlatch",
      doneText: "Paired",
      isDone: isGatewayPaired,
      icon: "git-network-outline",
      href: "/gateway",
    },
    {
      title: "Add your devices",
      hint: "Locks, lights and thermostats",
      doneText: `${formatCount(deviceCount, "device")} added`,
      isDone: deviceCount > 0,
      icon: "hardware-chip-outline",
      href: roomCount > 0 ? "/devices/new" : "/spaces",
    },
    {
      title: "Create the first stay",
      hint: "Then send the guest a keycode",
      doneText: "Created",
      isDone: hasStay,
      icon: "calendar-outline",
      href: roomCount > 0 ? "/stays/new" : "/spaces",
    },
  ];
}

/** Renders nothing for staff, or once every step is done. */
export function SetupChecklist(props: SetupChecklistProps): ReactElement | null {
  const isAdmin = useIsAdmin();
  const steps = listSetupSteps(props);
  const doneCount = steps.filter((step) => step.isDone).length;
  const nextStep = steps.find((step) => !step.isDone);
  if (!isAdmin || nextStep === undefined) {
    return null;
  }

  return (
    <RowGroup label="Finish setting up">
      <Column style={styles.header}>
        <Row justify="space-between" isWrapping>
          <Text role="heading" aria-level={2} variant="section">
            Finish setting up
          </Text>
          <Text variant="captionStrong" color="primary" isTabular>
            {doneCount} of {steps.length} done
          </Text>
        </Row>
        <ProgressBar label="Setup progress" progress={doneCount / steps.length} />
      </Column>
      {steps.map((step) =>
        step.isDone ? (
          <ListRow
            key={step.title}
            icon="checkmark"
            tone="success"
            title={step.title}
            titleColor="muted"
            subtitle={step.doneText}
          />
        ) : (
          <MenuRow
            key={step.title}
            icon={step.icon}
            tone={step === nextStep ? "primary" : "neutral"}
            title={step.title}
            subtitle={step.hint}
            isWrite
            onPress={() => router.push(step.href)}
          />
        ),
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.card },
});
