import { StackActions, useNavigation } from '@react-navigation/native';

import type { FormCheckView } from '../../../api/api.generated';
import { useUnsavedGuard } from '../../../components/common/forms/useUnsavedGuard';
import { LIMITS } from '../../../domain/limits.generated';
import { findVideoRefusal } from '../../../domain/media/videoLimits';
import type { MediaSource, PickedVideo } from '../../../services/media';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { uploadFormCheck } from '../../../store/media/thunks';
import { type Upload, useUpload } from '../../media';

interface VideoUpload {
  upload: Upload;
  pickVideo: (source: MediaSource) => void;
}

/** Uploads a recorded or picked video, then replaces the screen with its form check. */
export function useVideoUpload(exerciseId: string): VideoUpload {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { media } = useServices();

  const upload = useUpload<PickedVideo, FormCheckView>({
    findRefusal: findVideoRefusal,
    sendFile: (video, controls) => dispatch(uploadFormCheck(exerciseId, video, controls)),
    onUploaded: ({ id }) =>
      leaveScreen(() =>
        navigation.dispatch(StackActions.replace('FormCheck', { formCheckId: id })),
      ),
  });
  // A recording is not saved to the library, so leaving before it is uploaded loses it.
  const leaveScreen = useUnsavedGuard(upload.hasUnsentFile);

  return {
    upload,
    pickVideo: (source) => void upload.start(media.pickVideo(source, LIMITS.videoSeconds.max)),
  };
}
