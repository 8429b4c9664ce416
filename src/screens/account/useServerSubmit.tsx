import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { Notice } from '@/components/Notice';
import { getErrorMessage } from '@/domain/errors';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/** Submits `form` once at a time. `errorNotice` shows why `onSubmit` rejected; the input is kept. */
export function useServerSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
) {
  const { runAction, isPending } = useAsyncAction(() =>
    form.handleSubmit((values) =>
      onSubmit(values).catch((error: unknown) =>
        form.setError('root', { message: getErrorMessage(error) }),
      ),
    )(),
  );
  const message = form.formState.errors.root?.message;
  const errorNotice = !!message && <Notice icon="alert-circle" tone="danger" message={message} />;
  return { submitForm: () => runAction(), isSubmitting: isPending, errorNotice };
}
