import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useConfirmPasswordResetMutation } from '../../../api/api.generated';
import { FormNumberField } from '../../../components/common/forms/FormNumberField';
import { useToast } from '../../../components/common/overlays/ToastProvider';
import { LIMITS } from '../../../domain/limits.generated';
import { toAsciiDigits } from '../../../domain/numberInput';
import { isolateText } from '../../../i18n/bidi';
import { useAppDispatch } from '../../../store/hooks';
import { openSession } from '../../../store/session/thunks';
import { useCredentialRules } from '../hooks/useCredentialRules';
import { useRequestForm } from '../hooks/useRequestForm';
import { AuthFormScreen } from './AuthFormScreen';
import { NewPasswordField } from './PasswordField';
import { TextLink } from './TextLink';

interface ResetCodeFormProps {
  email: string;
  onRequestAgain: () => void;
}

export function ResetCodeForm({ email, onRequestAgain }: ResetCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const rules = useCredentialRules();
  const [confirmReset] = useConfirmPasswordResetMutation();
  const codeMessage = t('auth.reset.codeIncomplete');
  const form = useRequestForm({
    initialValues: { code: '', newPassword: '' },
    validationSchema: object({
      code: string().trim().required(codeMessage).length(LIMITS.resetCode.max, codeMessage),
      newPassword: rules.newPassword,
    }),
    sendRequest: async ({ code, newPassword }) => {
      const passwordResetConfirmation = { email, code: toAsciiDigits(code.trim()), newPassword };
      const session = await confirmReset({ passwordResetConfirmation }).unwrap();
      await dispatch(openSession(session));
      showToast({ message: t('auth.passwordSaved') });
    },
  });

  return (
    <AuthFormScreen
      form={form}
      icon="email-fast-outline"
      title={t('auth.reset.codeTitle')}
      message={t('auth.reset.codeMessage', { email: isolateText(email) })}
      submitLabel={t('auth.savePassword')}
      onBack={onRequestAgain}
      alternatives={<TextLink label={t('auth.reset.requestAgain')} onPress={onRequestAgain} />}
    >
      <FormNumberField
        name="code"
        label={t('auth.reset.code')}
        isInteger
        autoComplete="one-time-code"
      />
      <NewPasswordField name="newPassword" label={t('auth.newPassword')} />
    </AuthFormScreen>
  );
}
