import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionPicker } from '../../../components/common/forms/OptionPicker';
import { ListRow } from '../../../components/common/ListRow';
import { ListSection } from '../../../components/common/ListSection';
import type { Profile } from '../../../domain/types';
import { useLanguage } from '../../../i18n/useLanguage';
import { useAppDispatch } from '../../../store/hooks';
import { type ProfileAnswers, updateProfile } from '../../../store/profile/thunks';
import { LANGUAGE_OPTIONS } from '../../language';
import { useUnitOptions } from '../hooks/useUnitOptions';
import { ModeSheet } from './ModeSheet';
import { WeeklyTargetRow } from './WeeklyTargetRow';

export function PreferenceSection({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const unitOptions = useUnitOptions();
  const [isModeSheetVisible, setIsModeSheetVisible] = useState(false);

  function saveChanges(changes: Partial<ProfileAnswers>): void {
    void dispatch(updateProfile(changes));
  }

  return (
    <>
      <ListSection title={t('settings.preferences')}>
        <ListRow
          title={t('settings.mode')}
          value={t(`terms.mode.${profile.mode}`)}
          onPress={() => setIsModeSheetVisible(true)}
        />
        <WeeklyTargetRow
          mode={profile.mode}
          preferredDayCount={profile.preferredWeeklyDayCount}
          onChange={(preferredWeeklyDayCount) => saveChanges({ preferredWeeklyDayCount })}
        />
        <OptionPicker
          label={t('settings.units')}
          options={unitOptions}
          value={profile.units}
          onChange={(units) => saveChanges({ units })}
        >
          <ListRow
            title={t('settings.units')}
            value={t(`settings.unitName.${profile.units}`)}
            hasChevron
          />
        </OptionPicker>
        <OptionPicker
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language.code}
          onChange={(code) => saveChanges({ language: code })}
        >
          <ListRow title={t('settings.language')} value={language.nativeName} hasChevron />
        </OptionPicker>
      </ListSection>
      <ModeSheet isVisible={isModeSheetVisible} onClose={() => setIsModeSheetVisible(false)} />
    </>
  );
}
