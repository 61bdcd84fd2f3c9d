import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormCheckResult } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { StatStrip } from '../../../components/common/StatStrip';
import { MISSING_VALUE } from '../../../constants/text';
import { colors } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import { IconLine } from '../../media';
import { FrameCard } from './FrameCard';
import type { Playback } from './PlaybackSheet';

interface FormCheckFindingsProps {
  result: FormCheckResult;
  onPlay: (playback: Playback) => void;
}

export function FormCheckFindings({ result, onPlay }: FormCheckFindingsProps): ReactElement {
  const { t } = useTranslation();
  const { formatFixed, formatNumber } = useFormatters();
  const { fixes, passedChecks, skippedChecks } = result;

  function formatSeconds(seconds: number | null): string {
    if (seconds === null) return MISSING_VALUE;
    return t('common.duration.seconds', { seconds: formatFixed(seconds) });
  }

  return (
    <>
      <StatStrip
        stats={[
          { label: t('formCheck.reps'), value: formatNumber(result.repCount), testID: 'rep-count' },
          { label: t('formCheck.lowering'), value: formatSeconds(result.loweringSeconds) },
          { label: t('formCheck.lifting'), value: formatSeconds(result.liftingSeconds) },
        ]}
      />
      {fixes.length > 0 && (
        <SectionHeader title={t('formCheck.fixCount', { count: fixes.length })} />
      )}
      {fixes.map(({ code, repNumbers, frame }) => {
        const title = t(`formCheck.fix.${code}.title`);
        const message = t(`formCheck.fix.${code}.cue`);
        const repsKey = repNumbers.length === 1 ? 'formCheck.singleRep' : 'formCheck.severalReps';
        return (
          <FrameCard
            key={code}
            overline={t(repsKey, { reps: repNumbers.join(', ') })}
            title={title}
            message={message}
            imageUrl={frame.imageUrl}
            onPlay={() => onPlay({ title, message, startSeconds: frame.timeSeconds })}
          />
        );
      })}
      {passedChecks.length > 0 && (
        <>
          <SectionHeader
            title={t(fixes.length > 0 ? 'formCheck.passedTitle' : 'formCheck.noFixesTitle')}
          />
          <Card>
            {passedChecks.map((code) => (
              <IconLine
                key={code}
                icon="check-circle-outline"
                iconColor={colors.green}
                text={t(`formCheck.check.${code}`)}
              />
            ))}
          </Card>
        </>
      )}
      {skippedChecks.length > 0 && (
        <>
          <SectionHeader title={t('formCheck.skippedTitle')} />
          <Card>
            {skippedChecks.map(({ code, reason }) => (
              <IconLine
                key={code}
                icon={reason === 'joints_hidden' ? 'eye-off-outline' : 'camera-flip-outline'}
                text={t(`formCheck.check.${code}`)}
                detail={t(`formCheck.skipReason.${reason}`)}
              />
            ))}
          </Card>
        </>
      )}
      <AppText variant="caption" color={colors.textSecondary}>
        {t('formCheck.disclaimer')}
      </AppText>
    </>
  );
}
