import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { ListCard } from '../../../components/common/ListCard';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { useAppSelector } from '../../../store/hooks';
import { selectRankedRecords } from '../../../store/stats/recordSelectors';
import { ExerciseRecordRow } from './ExerciseRecordRow';
import { NoRecords } from './NoRecords';

const TOP_RECORD_COUNT = 4;

export function TopRecords(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useAppSelector(selectRankedRecords);
  if (records.length === 0) {
    return (
      <>
        <SectionHeader title={t('profile.records')} />
        <Card>
          <NoRecords isCompact />
        </Card>
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('profile.records')}
        detail={t('common.seeAll')}
        onPressDetail={() => navigation.navigate('PersonalRecords')}
      />
      <ListCard testID="top-records">
        {records.slice(0, TOP_RECORD_COUNT).map((record) => (
          <ExerciseRecordRow key={record.exerciseId} record={record} />
        ))}
      </ListCard>
    </>
  );
}
