import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionCards } from '../../../components/common/OptionCards';
import { colors } from '../../../constants/theme';
import { type Mode, MODES } from '../../../domain/types';

const ICONS = {
  train_together: { icon: 'account-group-outline', color: colors.blue },
  sharp: { icon: 'heart-pulse', color: colors.violet },
  consistency: { icon: 'fire', color: colors.orange },
} as const;

interface ModeCardsProps {
  value: Mode | null;
  onChange: (mode: Mode) => void;
}

export function ModeCards(props: ModeCardsProps): ReactElement {
  const { t } = useTranslation();
  const options = MODES.map((mode) => ({
    value: mode,
    label: t(`terms.mode.${mode}`),
    description: t(`terms.modeDescription.${mode}`),
    ...ICONS[mode],
  }));
  return <OptionCards label={t('settings.mode')} options={options} {...props} />;
}
