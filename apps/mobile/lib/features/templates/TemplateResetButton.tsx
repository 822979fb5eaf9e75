import type { Template } from "@innlatch/contracts";
import type { TemplateContext } from "@innlatch/domain";
import { useState, type ReactElement } from "react";
import { Button, ConfirmSheet } from "@/lib/ui";
import { useTemplateUpdate } from "./template-queries";
import { TemplatePreview } from "./TemplatePreview";

interface TemplateResetButtonProps {
  template: Template;
  context: TemplateContext;
  isVisible: boolean;
  onReset: () => void;
}

export function TemplateResetButton({ template, context, isVisible, onReset }: TemplateResetButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useTemplateUpdate(template.id, "Default text restored");

  function closeSheet(): void {
    mutation.reset();
    setIsOpen(false);
  }

  function finishReset(): void {
    closeSheet();
    onReset();
  }

  return (
    <>
      {isVisible && (
        <Button variant="text" icon="refresh" label="Reset to default" isWrite onPress={() => setIsOpen(true)} />
      )}
      <ConfirmSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title="Reset to the default text?"
        message="Your own wording is deleted, and guests get this instead."
        isDestructive
        error={mutation.error}
        confirm={{
          label: "Reset template",
          isLoading: mutation.isPending,
          onPress: () => mutation.mutate(template.defaultText, { onSuccess: finishReset }),
        }}
      >
        <TemplatePreview text={template.defaultText} context={context} />
      </ConfirmSheet>
    </>
  );
}
