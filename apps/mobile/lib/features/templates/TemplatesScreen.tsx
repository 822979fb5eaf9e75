import type { Template } from "@innlatch/contracts";
import { expandPlaceholders, getSampleValues, TEMPLATE_EVENTS } from "@innlatch/domain";
import { router } from "expo-router";
import { Fragment, type ReactElement } from "react";
import { useApiQuery } from "@/lib/api";
import { CHANNEL_ICONS, CHANNEL_LABELS } from "@/lib/features/messages/message-text";
import { useProperty } from "@/lib/session";
import {
  MenuRow,
  QueryContent,
  RowGroup,
  ScrollContent,
  SectionHeader,
  SkeletonRows,
  StackScreen,
  StatusPill,
} from "@/lib/ui";
import { isDefaultText } from "./template-form";
import { EVENT_LABELS } from "./template-labels";
import { defineTemplatesQuery } from "./template-queries";

const SKELETON = TEMPLATE_EVENTS.map((event) => <SkeletonRows key={event} rowCount={2} hasHeader />);

function TemplateRow({ template }: { template: Template }): ReactElement {
  const { id, channel, subject, body, enabled } = template;
  const sampleValues = getSampleValues({ ...template, propertyName: useProperty().name });
  const editedPill = !isDefaultText(template, template) && <StatusPill label="Edited" tone="primary" />;
  return (
    <MenuRow
      icon={CHANNEL_ICONS[channel]}
      tone={enabled ? "primary" : "neutral"}
      title={CHANNEL_LABELS[channel]}
      subtitle={expandPlaceholders(subject ?? body, sampleValues)}
      subtitleLineCount={1}
      trailing={enabled ? editedPill : <StatusPill label="Off" tone="neutral" />}
      onPress={() => router.push(`/templates/${id}`)}
    />
  );
}

export function TemplatesScreen(): ReactElement {
  const query = useApiQuery(defineTemplatesQuery());
  return (
    <StackScreen title="Templates">
      <ScrollContent isRefreshable>
        <QueryContent query={query} skeleton={SKELETON}>
          {(templates) =>
            TEMPLATE_EVENTS.map((event) => (
              <Fragment key={event}>
                <SectionHeader title={EVENT_LABELS[event].title} variant="overline" />
                <RowGroup label={EVENT_LABELS[event].title}>
                  {templates
                    .filter((template) => template.event === event)
                    .map((template) => (
                      <TemplateRow key={template.id} template={template} />
                    ))}
                </RowGroup>
              </Fragment>
            ))
          }
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
