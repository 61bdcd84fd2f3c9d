import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListPhotosQuery } from '../../../api/api.generated';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { ActionSheet } from '../../../components/common/overlays/ActionSheet';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../store/sync/selectors';
import { CameraPermissionSheet, UploadStatus, useCameraAccess } from '../../media';
import { QueryContent } from '../../remoteData';
import { PhotoTimeline } from '../components/PhotoTimeline';
import { usePhotoUpload } from '../hooks/usePhotoUpload';

const SKELETON_HEIGHTS = [76, 150, 150];

export function PhotosScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const query = useListPhotosQuery(undefined, { refetchOnMountOrArgChange: true });
  const { upload, pickPhoto } = usePhotoUpload();
  const cameraAccess = useCameraAccess(() => pickPhoto('camera'));
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const isIdle = upload.state.phase === 'idle';
  const hasPhotos = Boolean(query.currentData?.length);
  const addAction = { label: t('photos.add'), onPress: () => setIsMenuVisible(true) };
  const addButton = isOnline && hasPhotos && <Button {...addAction} icon="camera-outline" />;

  return (
    <Screen
      header={<StackHeader title={t('photos.title')} />}
      footer={isIdle ? addButton : <UploadStatus upload={upload} />}
      isScrollable={false}
    >
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(photos) =>
          hasPhotos ? (
            <PhotoTimeline photos={photos} />
          ) : (
            <EmptyState
              icon="camera-outline"
              title={t('photos.emptyTitle')}
              message={t('photos.emptyMessage')}
              action={isIdle ? addAction : undefined}
            />
          )
        }
      </QueryContent>
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('photos.add')}
        actions={[
          {
            label: t('photos.take'),
            description: t('photos.addHint'),
            icon: 'camera-outline',
            onPress: cameraAccess.openCamera,
          },
          {
            label: t('media.chooseFromLibrary'),
            icon: 'image-multiple-outline',
            onPress: () => pickPhoto('library'),
          },
        ]}
      />
      <CameraPermissionSheet
        access={cameraAccess}
        reason={t('photos.cameraReason')}
        onChooseLibrary={() => pickPhoto('library')}
      />
    </Screen>
  );
}
