import {
  expandPlaceholders,
  getSampleValues,
  MAX_SMS_LENGTH,
  renderSampleBody,
  type TemplateContext,
  type TemplateText,
} from "@innlatch/domain";
import type { ReactElement } from "react";
import { MessagePreview } from "@/lib/ui";

export function TemplatePreview({ text, context }: { text: TemplateText; context: TemplateContext }): ReactElement {
  return (
    <MessagePreview
      title="Sample preview"
      subject={text.subject && expandPlaceholders(text.subject, getSampleValues(context))}
      body={renderSampleBody(text.body, context)}
      maxLength={context.channel === "sms" ? MAX_SMS_LENGTH : undefined}
    />
  );
}
