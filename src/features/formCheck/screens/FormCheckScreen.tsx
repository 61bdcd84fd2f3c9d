import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteFormCheckMutation, useGetFormCheckQuery } from '../../../api/api.generated';
import { Button } from '../../../components/common/Button';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import type { ScreenProps } from '../../../navigation/routes';
import { DeleteButton } from '../../media';
import { QueryContent } from '../../remoteData';
import { FormCheckDetails } from '../components/FormCheckDetails';

const SKELETON_HEIGHTS = [280, 72, 112];

export function FormCheckScreen({ navigation, route }: ScreenProps<'FormCheck'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetFormCheckQuery(route.params);
  const [deleteFormCheck] = useDeleteFormCheckMutation();
  const formCheck = query.currentData;

  const header = formCheck ? (
    <StackHeader
      title={t('formCheck.resultTitle', { lift: t(`terms.trackedLift.${formCheck.lift}`) })}
      actions={
        <DeleteButton
          title={t('formCheck.deleteTitle')}
          message={t('formCheck.deleteMessage')}
          deleteRecord={() => deleteFormCheck(route.params)}
        />
      }
    />
  ) : (
    <StackHeader title={t('formCheck.title')} />
  );
  const footer = formCheck?.result?.unclearReason && (
    <Button
      label={t('formCheck.unclear.filmAgain')}
      icon="video-outline"
      onPress={() => navigation.replace('NewFormCheck', { exerciseId: formCheck.exerciseId })}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS} isInline>
        {(data) => <FormCheckDetails formCheck={data} />}
      </QueryContent>
    </Screen>
  );
}
