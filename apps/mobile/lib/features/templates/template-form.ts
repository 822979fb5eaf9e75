import { templateFieldsSchema, type Template } from "@innlatch/contracts";
import { validateTemplate, type TemplateContext, type TemplateText } from "@innlatch/domain";

export function createTemplateFormSchema(context: TemplateContext): typeof templateFieldsSchema {
  return templateFieldsSchema.superRefine((fields, refinement) => {
    for (const { field, message } of validateTemplate(fields, context)) {
      refinement.addIssue({ code: "custom", path: [field], message });
    }
  });
}

export function isDefaultText({ subject, body }: TemplateText, { defaultText }: Template): boolean {
  return subject === defaultText.subject && body === defaultText.body;
}
