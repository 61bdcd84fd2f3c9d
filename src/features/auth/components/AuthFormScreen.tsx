import { type FormikContextType, FormikProvider } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/common/Button';
import type { IconName } from '../../../components/common/Icon';
import { PageIntro } from '../../../components/common/PageIntro';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { colors, spacing } from '../../../constants/theme';
import { RequestError } from './RequestError';

interface AuthFormScreenProps<Values> {
  /** From useRequestForm. */
  form: FormikContextType<Values>;
  icon: IconName;
  title: string;
  message: string;
  submitLabel: string;
  onBack?: () => void;
  /** The fields. */
  children: ReactNode;
  /** Shown below the submit button. */
  alternatives?: ReactNode;
}

export function AuthFormScreen<Values>({
  form,
  submitLabel,
  onBack,
  children,
  alternatives,
  ...introProps
}: AuthFormScreenProps<Values>): ReactElement {
  return (
    <FormikProvider value={form}>
      <Screen accentColor={colors.violet} header={<StackHeader onBack={onBack} />}>
        <PageIntro {...introProps} />
        {children}
        <RequestError error={form.status} />
        <Button
          label={submitLabel}
          isLoading={form.isSubmitting}
          onPress={form.handleSubmit}
          style={styles.submit}
        />
        {alternatives}
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.md },
});
