import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoNoteCode, PhotoNoteView } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import type { IconName } from '../../../components/common/Icon';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { colors } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import { IconLine } from '../../media';

interface NoteMark {
  icon: IconName;
  iconColor: string;
}

const GOOD: NoteMark = { icon: 'check-circle-outline', iconColor: colors.green };
const ADVICE: NoteMark = { icon: 'lightbulb-on-outline', iconColor: colors.orange };
const BASELINE: NoteMark = { icon: 'flag-outline', iconColor: colors.blue };
// One neutral color for both directions: the app does not judge a change.
const NARROWER: NoteMark = { icon: 'arrow-collapse-horizontal', iconColor: colors.blue };
const WIDER: NoteMark = { icon: 'arrow-expand-horizontal', iconColor: colors.blue };

const NOTE_MARKS: Record<PhotoNoteCode, NoteMark> = {
  no_person: { icon: 'eye-off-outline', iconColor: colors.orange },
  too_dark: ADVICE,
  too_bright: ADVICE,
  too_far: ADVICE,
  cropped: ADVICE,
  turned: ADVICE,
  outline_hidden: ADVICE,
  pose_differs: ADVICE,
  well_lit: GOOD,
  well_framed: GOOD,
  pose_matches: GOOD,
  front_baseline: BASELINE,
  side_baseline: BASELINE,
  waist_narrower: NARROWER,
  hips_narrower: NARROWER,
  waist_wider: WIDER,
  hips_wider: WIDER,
  outline_unchanged: { icon: 'equal', iconColor: colors.blue },
};

export function PhotoNotes({ notes }: { notes: PhotoNoteView[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();

  return (
    <Card testID="photo-notes">
      <SectionHeader title={t('common.notes')} />
      {notes.map(({ code, referenceDate, changePct }) => (
        <IconLine
          key={code}
          {...NOTE_MARKS[code]}
          text={t(`photos.note.${code}`, {
            date: referenceDate && formatDate(referenceDate),
            percent: formatPercent(changePct ?? 0),
          })}
        />
      ))}
      <AppText variant="caption" color={colors.textSecondary}>
        {t('photos.disclaimer')}
      </AppText>
    </Card>
  );
}
