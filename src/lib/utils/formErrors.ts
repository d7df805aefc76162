import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage, hasErrorCode } from '@/lib/api/errors';

/** Shows why a request was refused beside the field `name`. Being offline is left to the toast. */
export function showRefusal<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  name: Path<Values>,
  error: unknown,
): void {
  if (!hasErrorCode(error, 'offline')) {
    const fieldMessage = error instanceof ApiError ? error.fields[name] : undefined;
    form.setError(name, { message: fieldMessage ?? getErrorMessage(error) }, { shouldFocus: true });
  }
}

/** Shows each field message of a refused request beside the form's field of the same name. */
export function applyFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  const fields = error instanceof ApiError ? error.fields : {};
  Object.entries(fields)
    .filter(([name]) => name in form.getValues())
    .forEach(([name, message], index) =>
      form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }),
    );
}
