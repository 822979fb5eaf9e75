import { zodResolver } from "@hookform/resolvers/zod";
import type { Template, TemplateFields } from "@innlatch/contracts";
import { useRef, useState, type ReactElement } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { setFormErrors } from "@/lib/api";
import { goBack } from "@/lib/navigation/go-back";
import { useProperty } from "@/lib/session";
import { Chip, ChipRow, FormScreen, ListRow, RowGroup, Switch } from "@/lib/ui";
import { createTemplateFormSchema, isDefaultText } from "./template-form";
import { EVENT_LABELS, formatTemplateTitle, listPlaceholderOptions } from "./template-labels";
import { useTemplateUpdate } from "./template-queries";
import { TemplatePreview } from "./TemplatePreview";
import { TemplateResetButton } from "./TemplateResetButton";
import { TemplateTextField, type TemplateTextFieldHandle } from "./TemplateTextField";

const SWITCH_LABEL = "Send this message";

export function TemplateEditor({ template }: { template: Template }): ReactElement {
  const context = { ...template, propertyName: useProperty().name };
  const savedValues = { subject: template.subject, body: template.body, enabled: template.enabled };
  const form = useForm({
    resolver: zodResolver(createTemplateFormSchema(context)),
    mode: "onChange",
    // The screen opens on cached data, so untouched fields follow the refetch.
    values: savedValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { control } = form;
  const { errors, isDirty } = form.formState;
  const [subject, body] = useWatch({ control, name: ["subject", "body"] });
  const [focusedFieldName, setFocusedFieldName] = useState<"subject" | "body">("body");
  const focusedFieldRef = useRef<TemplateTextFieldHandle>(null);
  const mutation = useTemplateUpdate(template.id, "Template saved");

  function saveTemplate(values: TemplateFields): void {
    mutation.mutate(values, { onSuccess: goBack, onError: (error) => setFormErrors(form, error) });
  }

  function showDefaultText(): void {
    const { enabled } = form.getValues();
    form.reset({ ...savedValues, ...template.defaultText }, { keepDirtyValues: false, keepErrors: false });
    // The reset saves only the text, so a change to the switch stays unsaved.
    form.setValue("enabled", enabled, { shouldDirty: true });
  }

  function renderTextField(name: "subject" | "body", label: string): ReactElement {
    return (
      <TemplateTextField
        ref={name === focusedFieldName ? focusedFieldRef : undefined}
        control={control}
        name={name}
        label={label}
        onFocus={() => setFocusedFieldName(name)}
      />
    );
  }

  return (
    <FormScreen
      title={formatTemplateTitle(template)}
      isModal={false}
      mutation={mutation}
      isDirty={isDirty}
      errorMessage={errors.root?.message}
      submit={{
        label: "Save",
        isDisabled: !isDirty || errors.subject !== undefined || errors.body !== undefined,
        onPress: form.handleSubmit(saveTemplate),
      }}
    >
      <Controller
        control={control}
        name="enabled"
        render={({ field }) => (
          <RowGroup>
            <ListRow
              title={SWITCH_LABEL}
              subtitle={field.value ? EVENT_LABELS[template.event].trigger : "Off: guests don't get it"}
              control={<Switch label={SWITCH_LABEL} value={field.value} onChange={field.onChange} />}
            />
          </RowGroup>
        )}
      />
      {template.channel === "email" && renderTextField("subject", "Subject")}
      {renderTextField("body", "Message")}
      <ChipRow label="Placeholders">
        {listPlaceholderOptions(template.event).map(({ placeholder, label }) => (
          <Chip
            key={placeholder}
            label={label}
            accessibleName={`Insert ${label}`}
            icon="add"
            tone="primary"
            onPress={() => focusedFieldRef.current?.insertAtCursor(placeholder)}
          />
        ))}
      </ChipRow>
      <TemplatePreview text={{ subject, body }} context={context} />
      <TemplateResetButton
        template={template}
        context={context}
        isVisible={!isDefaultText({ subject, body }, template)}
        onReset={showDefaultText}
      />
    </FormScreen>
  );
}
