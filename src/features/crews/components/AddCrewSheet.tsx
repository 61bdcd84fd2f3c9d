import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { string } from 'yup';

import {
  type CrewReference,
  useCreateCrewMutation,
  useJoinCrewMutation,
} from '../../../api/api.generated';
import { ActionSheet } from '../../../components/common/overlays/ActionSheet';
import { INVITE_CODE_LENGTH, isCompleteInviteCode } from '../../../domain/inviteCodes';
import { LIMITS } from '../../../domain/limits.generated';
import { useFieldRules } from '../../../i18n/useFieldRules';
import { useServices } from '../../../services/ServicesContext';
import { TextRequestSheet } from '../../remoteData';

export type AddCrewStep = 'choose' | 'create' | 'join';

interface AddCrewSheetProps {
  /** Null hides the sheet. */
  step: AddCrewStep | null;
  onChangeStep: (step: AddCrewStep | null) => void;
}

/** Creates or joins a crew, then opens it. */
export function AddCrewSheet({ step, onChangeStep }: AddCrewSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rules = useFieldRules();
  const { locale } = useServices();
  const [createCrew] = useCreateCrewMutation();
  const [joinCrew] = useJoinCrewMutation();
  const closeSheet = (): void => onChangeStep(null);

  function openCrew<Result extends { data?: CrewReference }>(result: Result): Result {
    if (result.data) navigation.navigate('Crew', { crewId: result.data.id });
    return result;
  }

  return (
    <>
      <ActionSheet
        isVisible={step === 'choose'}
        onClose={closeSheet}
        title={t('crews.add')}
        actions={[
          { label: t('crews.create.title'), icon: 'plus', onPress: () => onChangeStep('create') },
          {
            label: t('crews.join.title'),
            icon: 'ticket-confirmation-outline',
            onPress: () => onChangeStep('join'),
          },
        ]}
      />
      {step === 'create' && (
        <TextRequestSheet
          title={t('crews.create.title')}
          message={t('crews.sharingNote')}
          field={{ label: t('crews.name'), autoCapitalize: 'words' }}
          schema={rules.text(LIMITS.crewName.max)}
          submitLabel={t('crews.create.submit')}
          onSubmit={(name) =>
            createCrew({ createCrewRequest: { name, timeZone: locale.getTimeZone() } }).then(
              openCrew,
            )
          }
          onClose={closeSheet}
        />
      )}
      {step === 'join' && (
        <TextRequestSheet
          title={t('crews.join.title')}
          message={t('crews.sharingNote')}
          field={{
            label: t('crews.invite.code'),
            autoCapitalize: 'characters',
            autoCorrect: false,
          }}
          schema={string().test({
            message: t('crews.join.incomplete', { length: INVITE_CODE_LENGTH }),
            test: (text = '') => isCompleteInviteCode(text),
          })}
          submitLabel={t('crews.join.submit')}
          onSubmit={(inviteCode) => joinCrew({ joinCrewRequest: { inviteCode } }).then(openCrew)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
