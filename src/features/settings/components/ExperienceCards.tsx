import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionCards } from '../../../components/common/OptionCards';
import { EXPERIENCE_LEVELS, type ExperienceLevel } from '../../../domain/types';

const ICONS = {
  beginner: 'signal-cellular-1',
  intermediate: 'signal-cellular-2',
  advanced: 'signal-cellular-3',
} as const;

interface ExperienceCardsProps {
  value: ExperienceLevel;
  onChange: (experience: ExperienceLevel) => void;
}

export function ExperienceCards(props: ExperienceCardsProps): ReactElement {
  const { t } = useTranslation();
  const options = EXPERIENCE_LEVELS.map((level) => ({
    value: level,
    label: t(`terms.experience.${level}`),
    description: t(`settings.experienceDescription.${level}`),
    icon: ICONS[level],
  }));
  return <OptionCards label={t('settings.experience')} options={options} {...props} />;
}
