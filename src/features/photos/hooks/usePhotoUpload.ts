import { useNavigation } from '@react-navigation/native';

import type { PhotoView } from '../../../api/api.generated';
import { useUnsavedGuard } from '../../../components/common/forms/useUnsavedGuard';
import type { MediaSource, PickedPhoto } from '../../../services/media';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { uploadPhoto } from '../../../store/media/thunks';
import { type Upload, useUpload } from '../../media';

const MAX_PHOTO_SIDE_PIXELS = 2048;

interface PhotoUpload {
  upload: Upload;
  pickPhoto: (source: MediaSource) => void;
}

/** Uploads a taken or picked photo, then opens it. */
export function usePhotoUpload(): PhotoUpload {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { media } = useServices();

  const upload = useUpload<PickedPhoto, PhotoView>({
    sendFile: (photo, controls) => dispatch(uploadPhoto(photo, controls)),
    onUploaded: ({ id }) => navigation.navigate('Photo', { photoId: id }),
  });
  useUnsavedGuard(upload.hasUnsentFile);

  return {
    upload,
    pickPhoto: (source) => void upload.start(media.pickPhoto(source, MAX_PHOTO_SIDE_PIXELS)),
  };
}
