import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { HeroCard } from '../../../components/common/HeroCard';
import { IconCircle } from '../../../components/common/IconCircle';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { colors } from '../../../constants/theme';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../store/sync/selectors';
import { useExport } from '../hooks/useExport';

const CONTENTS = [
  { name: 'workouts', icon: 'dumbbell' },
  { name: 'body', icon: 'scale-bathroom' },
  { name: 'photos', icon: 'image-outline' },
  { name: 'everything', icon: 'code-json' },
] as const;

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const { status, startExport } = useExport();
  const isBusy = status === 'syncing' || status === 'downloading';

  return (
    <Screen
      header={<StackHeader title={t('export.title')} />}
      footer={
        <>
          {isBusy && <Notice message={t(`export.${status}`)} />}
          {!isBusy && !isOnline && <Notice tone="warning" message={t('export.offline')} />}
          {status === 'failed' && isOnline && <Notice tone="error" message={t('export.failed')} />}
          <Button
            label={t('export.action')}
            icon="export-variant"
            isLoading={isBusy}
            isDisabled={!isOnline}
            onPress={startExport}
          />
        </>
      }
    >
      <HeroCard color={colors.blue}>
        <IconCircle icon="tray-arrow-up" color={colors.blue} size={48} />
        <AppText variant="heading" role="heading">
          {t('export.heading')}
        </AppText>
        <AppText variant="detail" color={colors.textSecondary}>
          {t('export.message')}
        </AppText>
      </HeroCard>
      <ListCard>
        {CONTENTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`export.${name}`)}
            subtitle={t(`export.${name}Detail`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
