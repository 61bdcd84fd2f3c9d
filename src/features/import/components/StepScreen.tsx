import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { useAndroidBack } from '../../../components/common/useAndroidBack';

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
  useAndroidBack(true, onBack);
  return (
    <Screen
      {...screenProps}
      header={<StackHeader title={title ?? t('import.title')} onBack={onBack} />}
    />
  );
}
