import type { ReactElement } from "react";
import { useIsAdmin, useProperty } from "@/lib/session";
import { Column, HeroCard, Icon, Row, Text } from "@/lib/ui";

/** Replaces TodayCard until the property has a room or a device. */
export function WelcomeCard(): ReactElement {
  const { name } = useProperty();
  const isAdmin = useIsAdmin();
  return (
    <HeroCard gap="sm">
      <Row>
        <Column isFlexible>
          <Text variant="overline" color="onHeroMuted">
            Welcome to Innlatch
          </Text>
        </Column>
        <Icon name="key" size="tab" color="brass" />
      </Row>
      <Text variant="subtitle" color="onHero">
        {isAdmin ? `Let's get ${name} ready for guests` : `${name} is being set up`}
      </Text>
      <Text variant="caption" color="onHeroMuted">
        {`Once ${isAdmin ? "you add" : "an admin adds"} rooms, each day's arrivals and departures show here.`}
      </Text>
    </HeroCard>
  );
}
