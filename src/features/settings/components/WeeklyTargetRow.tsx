import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/common/ListRow';
import { Stepper } from '../../../components/common/Stepper';
import { LIMITS } from '../../../domain/limits.generated';
import { CONSISTENCY_WEEKLY_DAY_COUNT } from '../../../domain/streak';
import type { Mode } from '../../../domain/types';

interface WeeklyTargetRowProps {
  mode: Mode;
  preferredDayCount: number;
  onChange: (dayCount: number) => void;
}

export function WeeklyTargetRow({
  mode,
  preferredDayCount,
  onChange,
}: WeeklyTargetRowProps): ReactElement {
  const { t } = useTranslation();
  const title = t('settings.weeklyTarget');

  if (mode === 'consistency') {
    return (
      <ListRow
        title={title}
        subtitle={t('settings.weeklyTargetFixed')}
        value={t('common.dayCount', { count: CONSISTENCY_WEEKLY_DAY_COUNT })}
      />
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={t('settings.weeklyTargetHint')}
      action={
        <Stepper
          label={title}
          value={preferredDayCount}
          onChange={onChange}
          {...LIMITS.weeklyDayCount}
        />
      }
    />
  );
}
