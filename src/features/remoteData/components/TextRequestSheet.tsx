import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { object, type StringSchema } from 'yup';

import { Button } from '../../../components/common/Button';
import {
  FormTextField,
  type FormTextFieldProps,
} from '../../../components/common/forms/FormTextField';
import { useConfirmDiscard } from '../../../components/common/forms/useUnsavedGuard';
import { Sheet } from '../../../components/common/overlays/Sheet';
import { type MutationResult, useRequestErrorText } from '../hooks/useRequestFeedback';

interface TextRequestSheetProps {
  title: string;
  message?: string;
  field: Omit<FormTextFieldProps, 'name'>;
  initialText?: string;
  schema: StringSchema<string | undefined>;
  submitLabel: string;
  /** The sheet closes on success, and otherwise shows the error and keeps the text. */
  onSubmit: (text: string) => MutationResult;
  onClose: () => void;
}

/** A sheet with one text field whose value goes to the server. Mount it to show it. */
export function TextRequestSheet({
  title,
  message,
  field,
  initialText = '',
  schema,
  submitLabel,
  onSubmit,
  onClose,
}: TextRequestSheetProps): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  const getRequestErrorText = useRequestErrorText();
  const form = useFormik({
    initialValues: { text: initialText },
    validationSchema: object({ text: schema }),
    onSubmit: async ({ text }, { setFieldError }) => {
      const { error } = await onSubmit(text.trim());
      if (error) setFieldError('text', getRequestErrorText(error));
      else onClose();
    },
    // Validating again on blur would erase the server's error.
    validateOnBlur: false,
  });

  async function closeSheet(): Promise<void> {
    if (!form.dirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isVisible
      onClose={closeSheet}
      title={title}
      message={message}
      footer={
        <Button label={submitLabel} onPress={form.submitForm} isLoading={form.isSubmitting} />
      }
    >
      <FormikProvider value={form}>
        <FormTextField
          {...field}
          name="text"
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={() => !form.isSubmitting && form.submitForm()}
        />
      </FormikProvider>
    </Sheet>
  );
}
