import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormTextField,
  type FormTextFieldProps,
} from '../../../components/common/forms/FormTextField';
import { IconButton } from '../../../components/common/IconButton';
import { LIMITS } from '../../../domain/limits.generated';

/** A password that can be revealed. The keyboard's return key submits its form. */
export function PasswordField(props: FormTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { handleSubmit } = useFormikContext();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={() => handleSubmit()}
      action={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'auth.hidePassword' : 'auth.showPassword')}
          variant="ghost"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField(props: FormTextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      autoComplete="new-password"
      hint={t('auth.passwordRule', { min: LIMITS.password.min })}
      {...props}
    />
  );
}
