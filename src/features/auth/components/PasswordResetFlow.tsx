import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useRequestPasswordResetMutation } from '../../../api/api.generated';
import { useLanguage } from '../../../i18n/useLanguage';
import { useCredentialRules } from '../hooks/useCredentialRules';
import { useRequestForm } from '../hooks/useRequestForm';
import { AuthFormScreen } from './AuthFormScreen';
import { EmailField } from './EmailField';
import { ResetCodeForm } from './ResetCodeForm';

interface PasswordResetFlowProps {
  initialEmail: string;
  /** False while signed in, so that the flow cannot open another account. */
  isEmailEditable: boolean;
}

/** Requests a code by email, then takes it with a new password and opens a new session. */
export function PasswordResetFlow({
  initialEmail,
  isEmailEditable,
}: PasswordResetFlowProps): ReactElement {
  const { t } = useTranslation();
  const rules = useCredentialRules();
  const language = useLanguage();
  const [requestReset] = useRequestPasswordResetMutation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useRequestForm({
    initialValues: { email: initialEmail },
    validationSchema: object({ email: rules.email }),
    sendRequest: async (values) => {
      const email = values.email.trim();
      await requestReset({ passwordResetRequest: { email, language: language.code } }).unwrap();
      setRecipient(email);
    },
  });

  if (recipient !== null)
    return <ResetCodeForm email={recipient} onRequestAgain={() => setRecipient(null)} />;

  return (
    <AuthFormScreen
      form={form}
      icon="lock-reset"
      title={t('auth.reset.title')}
      message={t('auth.reset.message')}
      submitLabel={t('auth.reset.sendCode')}
    >
      <EmailField
        readOnly={!isEmailEditable}
        enterKeyHint="send"
        onSubmitEditing={() => form.handleSubmit()}
      />
    </AuthFormScreen>
  );
}
