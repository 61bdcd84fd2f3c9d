import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { DateField } from '../../../../components/common/forms/DateField';
import { FieldFrame, fieldStyles } from '../../../../components/common/forms/FieldFrame';
import { FormNumberField } from '../../../../components/common/forms/FormNumberField';
import { Icon } from '../../../../components/common/Icon';
import { colors, spacing } from '../../../../constants/theme';
import { isFutureDate } from '../../../../domain/dates';
import { setStart } from '../../../../domain/draft/schedule';
import type { LocalDate } from '../../../../domain/types';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useServices } from '../../../../services/ServicesContext';
import { selectToday } from '../../../../store/clock/clockSlice';
import { useAppSelector } from '../../../../store/hooks';
import { useDraftSelector, useEditDraft } from '../../hooks/useDraft';

/** The date, start time and duration. The duration is the Formik field `durationMinutes`. */
export function ScheduleFields(): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const language = useLanguage();
  const { DateTimePicker } = useServices();
  const editDraft = useEditDraft();
  const today = useAppSelector(selectToday);
  const start = useDraftSelector(({ date, startedAtMs }) => ({ date, startedAtMs }));
  if (!start) return null;
  const startTime = new Date(start.startedAtMs);

  function changeDate(date: LocalDate): void {
    if (!isFutureDate(date, today)) editDraft((draft) => setStart(draft, date, startTime));
  }

  return (
    <>
      <DateField
        label={t('common.date')}
        value={start.date}
        maximumDate={today}
        onChange={changeDate}
        DateTimePicker={DateTimePicker}
      />
      <View style={styles.row}>
        <FieldFrame label={t('workout.editor.startTime')} style={styles.field}>
          <DateTimePicker
            mode="time"
            value={startTime}
            language={language.code}
            accessibilityLabel={t('workout.editor.startTime')}
            onChange={(time) => editDraft((draft) => setStart(draft, draft.date, time))}
          >
            <View style={fieldStyles.box}>
              <AppText style={fieldStyles.value}>{formatTime(start.startedAtMs)}</AppText>
              <Icon name="clock-outline" color={colors.textSecondary} />
            </View>
          </DateTimePicker>
        </FieldFrame>
        <FormNumberField
          name="durationMinutes"
          label={t('workout.editor.durationMinutes')}
          isInteger
          style={styles.field}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: 136 },
});
