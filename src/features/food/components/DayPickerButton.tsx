import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/common/IconCircle';
import { controlSizes } from '../../../constants/theme';
import { parseLocalDate, toLocalDate } from '../../../domain/dates';
import type { LocalDate } from '../../../domain/types';
import { useLanguage } from '../../../i18n/useLanguage';
import { useServices } from '../../../services/ServicesContext';

interface DayPickerButtonProps {
  date: LocalDate;
  today: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DayPickerButton({ date, today, onChange }: DayPickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  return (
    <DateTimePicker
      mode="date"
      value={parseLocalDate(date)}
      maximumDate={parseLocalDate(today)}
      language={useLanguage().code}
      accessibilityLabel={t('food.chooseDay')}
      onChange={(instant) => onChange(toLocalDate(instant))}
    >
      <IconCircle icon="calendar-blank-outline" size={controlSizes.small} />
    </DateTimePicker>
  );
}
