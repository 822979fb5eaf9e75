import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { ApiError, type ApiErrorCode } from "./api-error";
import { getErrorMessage } from "./error-messages";

function isFormField<Values extends FieldValues>(values: Values, name: string): name is Path<Values> {
  return name in values;
}

/**
 * Sets each text of a 422 field map on its form field. Any other failure is set on the field that `fieldByErrorCode`
 * gives for its code, or else becomes `formState.errors.root`.
 */
export function setFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
  error: unknown,
  fieldByErrorCode: Partial<Record<ApiErrorCode, Path<Values>>> = {},
): void {
  const fieldErrors = error instanceof ApiError ? Object.entries(error.fields) : [];
  if (fieldErrors.length === 0) {
    const fieldName = error instanceof ApiError ? fieldByErrorCode[error.code] : undefined;
    form.setError(fieldName ?? "root", { message: getErrorMessage(error) });
  }
  fieldErrors.forEach(([path, message], index) => {
    // An error on an array element ("spaceIds.0") belongs to the array's field.
    const [name = path] = path.split(".");
    form.setError(isFormField(form.getValues(), name) ? name : "root", { message }, { shouldFocus: index === 0 });
  });
}
