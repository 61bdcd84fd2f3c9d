import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import {
  type LifterName,
  type ReportRequest,
  useReportUserMutation,
} from '../../../api/api.generated';
import { Button } from '../../../components/common/Button';
import { FormChoiceField } from '../../../components/common/forms/FormChoiceField';
import { FormTextField } from '../../../components/common/forms/FormTextField';
import { useConfirmDiscard } from '../../../components/common/forms/useUnsavedGuard';
import { Sheet } from '../../../components/common/overlays/Sheet';
import { LIMITS } from '../../../domain/limits.generated';
import { useFieldRules } from '../../../i18n/useFieldRules';
import { useRequestFeedback } from '../../remoteData';

type ReportReason = ReportRequest['reason'];

const REASONS: ReportReason[] = ['harassment', 'inappropriate', 'spam', 'underage', 'other'];

interface ReportSheetProps {
  lifter: LifterName;
  onClose: () => void;
}

export function ReportSheet({ lifter, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const confirmDiscard = useConfirmDiscard();
  const reportOutcome = useRequestFeedback();
  const [reportUser] = useReportUserMutation();

  const form = useFormik<{ reason: ReportReason | null; details: string }>({
    initialValues: { reason: null, details: '' },
    validationSchema: object({
      reason: string().required(t('social.report.reasonRequired')),
      details: rules.text(LIMITS.reportDetails.max, { isOptional: true }),
    }),
    onSubmit: async ({ reason, details }) => {
      if (reason === null) return;
      const reportRequest = { userId: lifter.userId, reason, details: details.trim() };
      if (await reportOutcome(reportUser({ reportRequest }), t('social.report.done'))) onClose();
    },
  });

  async function closeSheet(): Promise<void> {
    if (form.values.details === '' || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isVisible
      onClose={closeSheet}
      title={t('social.report.title', { name: lifter.displayName })}
      message={t('social.report.message')}
      footer={
        <Button
          label={t('social.report.send')}
          onPress={form.submitForm}
          isLoading={form.isSubmitting}
        />
      }
    >
      <FormikProvider value={form}>
        <FormChoiceField
          name="reason"
          label={t('social.report.reason')}
          options={REASONS.map((value) => ({ value, label: t(`social.report.reasons.${value}`) }))}
        />
        <FormTextField name="details" label={t('social.report.details')} multiline />
      </FormikProvider>
    </Sheet>
  );
}
