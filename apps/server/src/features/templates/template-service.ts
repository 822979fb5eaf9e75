import type { Template, UpdateTemplateBody } from "@innlatch/contracts";
import { validateTemplate } from "@innlatch/domain";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import { ValidationError } from "../../http/errors";
import type { ServerContext, ServerSettings } from "../../server-context";
import type { Member } from "../auth/actor";
import { getSampleGuestUrl } from "../guest-link/guest-link";
import { recordOperation } from "../operations/record-operation";
import { DEFAULT_TEMPLATES } from "./default-templates";
import { getTemplateRow, listTemplateRows, updateTemplateRow, type TemplateRow } from "./template-repository";

const EDITABLE_FIELDS = ["subject", "body", "enabled"] as const;

function toTemplate(row: TemplateRow, settings: ServerSettings): Template {
  return {
    ...row,
    defaultText: DEFAULT_TEMPLATES[row.event][row.channel],
    sampleGuestUrl: getSampleGuestUrl(settings),
  };
}

export async function listTemplates({ database, settings }: ServerContext, propertyId: string): Promise<Template[]> {
  const rows = await listTemplateRows(database, propertyId);
  return rows.map((row) => toTemplate(row, settings));
}

function assertValidTemplate(template: Template, propertyName: string): void {
  const errors = validateTemplate(template, { ...template, propertyName });
  if (errors.length > 0) {
    throw new ValidationError(
      `Template ${template.id} has an invalid ${errors.map(({ field }) => field).join(" and ")}`,
      Object.fromEntries(errors.map(({ field, message }) => [field, message])),
    );
  }
}

export function updateTemplate(
  { database, settings }: ServerContext,
  member: Member,
  templateId: string,
  changes: UpdateTemplateBody,
): Promise<Template> {
  return runPropertyTransaction(database, member.propertyId, async (transaction) => {
    const row = await getTemplateRow(transaction, member.propertyId, templateId);
    const { subject = row.subject, body = row.body, enabled = row.enabled } = changes;
    const values = { subject: subject === "" ? null : subject, body, enabled };
    const template = toTemplate({ ...row, ...values }, settings);
    const changedFields = EDITABLE_FIELDS.filter((field) => values[field] !== row[field]);

    // A longer property name can put unchanged text over the limit, and that must not prevent disabling it.
    if (changedFields.some((field) => field !== "enabled")) {
      assertValidTemplate(template, member.property.name);
    }
    if (changedFields.length > 0) {
      await updateTemplateRow(transaction, templateId, values);
      await recordOperation(transaction, member, { action: "template_update", params: { templateId, changedFields } });
      await publishEntityChange(transaction, member.propertyId, ["templates"]);
    }
    return template;
  });
}
