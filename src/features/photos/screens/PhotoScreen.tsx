import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDeletePhotoMutation, useGetPhotoQuery } from '../../../api/api.generated';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { radii } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import type { ScreenProps } from '../../../navigation/routes';
import { DeleteButton, RecordJobStatus, ServerImage } from '../../media';
import { QueryContent } from '../../remoteData';
import { FutureYouCard } from '../components/FutureYouCard';
import { PhotoNotes } from '../components/PhotoNotes';

const SKELETON_HEIGHTS = [420, 140];

export function PhotoScreen({ route }: ScreenProps<'Photo'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = useGetPhotoQuery(route.params);
  const [deletePhoto] = useDeletePhotoMutation();

  const header = query.currentData ? (
    <StackHeader
      title={formatDate(query.currentData.date)}
      actions={
        <DeleteButton
          title={t('photos.deleteTitle')}
          message={t('photos.deleteMessage')}
          deleteRecord={() => deletePhoto(route.params)}
        />
      }
    />
  ) : (
    <StackHeader title={t('photos.title')} />
  );

  return (
    <Screen header={header}>
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS} isInline>
        {({ date, imageUrl, job, result }) => (
          <>
            <ServerImage
              url={imageUrl}
              label={t('photos.photoLabel', { date: formatDate(date) })}
              contentFit="contain"
              style={styles.image}
            />
            {result ? (
              <>
                <PhotoNotes notes={result.notes} />
                <FutureYouCard futureYou={result.futureYou} />
              </>
            ) : (
              <RecordJobStatus jobState={job} tag="photos" pendingLabel={t('photos.pending')} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 3 / 4, borderRadius: radii.hero },
});
