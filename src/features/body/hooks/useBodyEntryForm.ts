import { useFormik, type FormikContextType } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useUnsavedGuard } from '../../../components/common/forms/useUnsavedGuard';
import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { isFutureDate } from '../../../domain/dates';
import { LIMITS } from '../../../domain/limits.generated';
import { parseDecimal } from '../../../domain/numberInput';
import { findEntryOnDate } from '../../../domain/stats/body';
import type { BodyEntry, LocalDate } from '../../../domain/types';
import { convertFromKg, convertToKg } from '../../../domain/units';
import { useFieldRules } from '../../../i18n/useFieldRules';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectBodyEntries, selectUnits } from '../../../store/rows/selectors';
import { deleteRow, saveRow } from '../../../store/rows/thunks';

interface BodyEntryValues {
  date: LocalDate;
  weight: string;
  bodyFat: string;
}

interface BodyEntryForm {
  formik: FormikContextType<BodyEntryValues>;
  /** The entry on the chosen date that saving a new entry overwrites. */
  replacedEntry: BodyEntry | null;
  /** Asks, then deletes the edited entry. */
  deleteEntry(): Promise<void>;
}

export function useBodyEntryForm(entryId: string | undefined): BodyEntryForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const rules = useFieldRules();
  const { createId } = useServices();
  const { formatInput } = useFormatters();
  const today = useAppSelector(selectToday);
  const unit = useAppSelector(selectUnits);
  // The entries as they were when the form opened, so that saving does not redraw it while it closes.
  const [entries] = useState(useAppSelector(selectBodyEntries));
  const editedEntry = entries.find(({ id }) => id === entryId);

  const formik = useFormik<BodyEntryValues>({
    initialValues: {
      date: editedEntry?.date ?? today,
      weight: formatInput(editedEntry ? convertFromKg(editedEntry.weightKg, unit) : null),
      bodyFat: formatInput(editedEntry?.bodyFatPct ?? null),
    },
    validationSchema: object({
      date: string()
        .required()
        .test('past', t('body.futureDate'), (date) => !isFutureDate(date, today)),
      weight: rules.weight(LIMITS.bodyweightKg, unit),
      bodyFat: rules.decimal(LIMITS.bodyFatPct, { isOptional: true }),
    }),
    onSubmit: saveEntry,
  });
  const leave = useUnsavedGuard(formik.dirty);
  const replacedEntry = editedEntry ? null : findEntryOnDate(entries, formik.values.date);

  async function saveEntry({ date, weight, bodyFat }: BodyEntryValues): Promise<void> {
    // An unchanged weight is kept, because its text may be a rounded conversion.
    const isWeightKept = editedEntry !== undefined && weight === formik.initialValues.weight;
    const entry = {
      id: (editedEntry ?? replacedEntry)?.id ?? createId(),
      date,
      weightKg: isWeightKept ? editedEntry.weightKg : convertToKg(parseDecimal(weight)!, unit),
      bodyFatPct: parseDecimal(bodyFat) ?? replacedEntry?.bodyFatPct ?? null,
    };
    if (await dispatch(saveRow('bodyEntry', entry))) leave();
  }

  async function deleteEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('body.deleteTitle'),
      message: t('body.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && entryId && (await dispatch(deleteRow('bodyEntry', entryId)))) leave();
  }

  return { formik, replacedEntry, deleteEntry };
}
