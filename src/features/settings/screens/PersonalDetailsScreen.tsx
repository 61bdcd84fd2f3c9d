import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { FieldFrame } from '../../../components/common/forms/FieldFrame';
import { useUnsavedGuard } from '../../../components/common/forms/useUnsavedGuard';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import type { Profile } from '../../../domain/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { updateProfile } from '../../../store/profile/thunks';
import { selectProfile } from '../../../store/rows/selectors';
import { ExperienceCards } from '../components/ExperienceCards';
import { PersonalFields } from '../components/PersonalFields';
import { parsePersonalValues, usePersonalSchema } from '../hooks/usePersonalSchema';

export function PersonalDetailsScreen(): ReactElement | null {
  const profile = useAppSelector(selectProfile);
  return profile && <PersonalDetailsForm profile={profile} />;
}

function PersonalDetailsForm({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { displayName, sex, birthYear, experience } = profile;
  const form = useFormik({
    initialValues: { displayName, sex, birthYear: String(birthYear), experience },
    validationSchema: usePersonalSchema(),
    onSubmit: async (values) => {
      const changes = { ...parsePersonalValues(values), experience: values.experience };
      if (await dispatch(updateProfile(changes))) leaveScreen();
    },
  });
  const leaveScreen = useUnsavedGuard(form.dirty);

  return (
    <FormikProvider value={form}>
      <Screen
        header={<StackHeader title={t('settings.personalDetails')} />}
        footer={
          <Button
            label={t('common.save')}
            isLoading={form.isSubmitting}
            onPress={form.handleSubmit}
          />
        }
      >
        <PersonalFields />
        <FieldFrame label={t('settings.experience')}>
          <ExperienceCards
            value={form.values.experience}
            onChange={(level) => void form.setFieldValue('experience', level)}
          />
        </FieldFrame>
      </Screen>
    </FormikProvider>
  );
}
