import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../../components/common/Card';
import { ListRow } from '../../../../components/common/ListRow';
import { SwitchRow } from '../../../../components/common/SwitchRow';
import { colors, spacing } from '../../../../constants/theme';
import { setPlanApplied } from '../../../../domain/draft/suggestedEdits';
import { useDraftSelector, useEditDraft } from '../../hooks/useDraft';

/** Says how the day's recovery plan changed the suggested sets, and switches it off. */
export function PlanCard(): ReactElement | null {
  const { t } = useTranslation();
  const editDraft = useEditDraft();
  const plan = useDraftSelector((draft) => draft.plan);
  const isApplied = useDraftSelector((draft) => draft.isPlanApplied) ?? false;
  if (!plan) return null;

  const title = t('workout.plan.title', { plan: t(`terms.plan.${plan}`) });
  const subtitle = t(isApplied ? `workout.plan.${plan}` : 'workout.plan.off');
  return (
    <Card color={isApplied ? colors.violet : undefined} style={styles.card}>
      {plan === 'normal' ? (
        <ListRow title={title} subtitle={subtitle} />
      ) : (
        <SwitchRow
          title={title}
          subtitle={subtitle}
          isOn={isApplied}
          onChange={(isOn) => editDraft((draft, sources) => setPlanApplied(draft, isOn, sources))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
