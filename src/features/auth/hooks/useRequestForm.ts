import { type FormikConfig, type FormikContextType, type FormikValues, useFormik } from 'formik';

interface RequestFormConfig<Values> extends Pick<
  FormikConfig<Values>,
  'initialValues' | 'validationSchema'
> {
  sendRequest: (values: Values) => Promise<void>;
}

/** Returns a Formik form whose `status` is the error with which `sendRequest` last rejected. */
export function useRequestForm<Values extends FormikValues>({
  sendRequest,
  ...config
}: RequestFormConfig<Values>): FormikContextType<Values> {
  return useFormik({
    ...config,
    onSubmit: async (values, { setStatus }) => {
      setStatus(undefined);
      await sendRequest(values).catch(setStatus);
    },
  });
}
