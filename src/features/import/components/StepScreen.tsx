import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';

interface StepScreenProps {
  children: ReactNode;
  footer: ReactNode;
  /** Returns to the previous step instead of leaving the screen. */
  onBack: () => void;
  title?: string;
  isScrollable?: boolean;
}

export function StepScreen({ onBack, title, ...screenProps }: StepScreenProps): ReactElement {
  const { t } = useTranslation();
  // Covers Android's back button and iOS's swipe back.
  usePreventRemove(true, onBack);
  return (
    <Screen
      {...screenProps}
      header={<StackHeader title={title ?? t('import.title')} onBack={onBack} />}
    />
  );
}
