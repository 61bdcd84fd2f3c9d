import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, isConnectionError } from '../../../api/errors';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { ErrorState } from '../../../components/common/ErrorState';
import { NeedsConnection } from '../../../components/common/NeedsConnection';
import { useToast } from '../../../components/common/overlays/ToastProvider';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { useErrorText } from '../../../i18n/useErrorText';
import type { ScreenProps } from '../../../navigation/routes';
import { resolveAdjustment } from '../../../store/food/thunks';
import { useAppDispatch } from '../../../store/hooks';
import { JobStatus } from '../../jobs';
import { MissingFoodData } from '../components/MissingFoodData';
import { ProposalDetails } from '../components/ProposalDetails';
import { useFoodAdjustment } from '../hooks/useFoodAdjustment';

export function FoodAdjustmentScreen({ navigation }: ScreenProps<'FoodAdjustment'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const { job, outcome, error, retryRequest } = useFoodAdjustment();

  async function finishReview(acceptedBaseKcal: number | null): Promise<void> {
    if (!(await dispatch(resolveAdjustment(acceptedBaseKcal)))) return;
    if (acceptedBaseKcal !== null) showToast({ message: t('food.adjustment.accepted') });
    navigation.goBack();
  }

  function renderContent(): ReactNode {
    if (outcome?.kind === 'proposal') return <ProposalDetails proposal={outcome} />;
    if (outcome) return <MissingFoodData outcome={outcome} />;
    if (isConnectionError(error)) return <NeedsConnection onRetry={retryRequest} />;
    if (error) {
      return <ErrorState message={getErrorText(getErrorCode(error))} onRetry={retryRequest} />;
    }
    return (
      <>
        <EmptyState
          icon="auto-fix"
          title={t('food.adjustment.introTitle')}
          message={t('food.adjustment.intro')}
          isCompact
        />
        <JobStatus job={job} pendingLabel={t('food.adjustment.pending')} />
      </>
    );
  }

  function renderFooter(): ReactNode {
    if (!outcome) return null;
    if (outcome.kind === 'insufficient_data') {
      return <Button label={t('common.done')} onPress={() => void finishReview(null)} />;
    }
    return (
      <>
        <Button
          label={t('food.adjustment.accept')}
          onPress={() => void finishReview(outcome.proposedBaseKcal)}
        />
        <Button
          label={t('food.adjustment.dismiss')}
          variant="secondary"
          onPress={() => void finishReview(null)}
        />
      </>
    );
  }

  return (
    <Screen header={<StackHeader title={t('food.adjustment.title')} />} footer={renderFooter()}>
      {renderContent()}
    </Screen>
  );
}
