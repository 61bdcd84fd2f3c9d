import {
  api,
  type CreateFormCheckApiArg,
  type CreatePhotoApiArg,
  type FormCheckView,
  type PhotoView,
} from '../../api/api.generated';
import type { LocalFile } from '../../services/media';
import { selectToday } from '../clock/clockSlice';
import { selectBodyFatTrend, selectWeightTrend } from '../stats/bodySelectors';
import type { AppThunk } from '../types';
import { postFile, type UploadControls, type UploadResult } from './postFile';

export function uploadPhoto(
  file: LocalFile,
  controls: UploadControls,
): AppThunk<Promise<UploadResult<PhotoView>>> {
  return async (dispatch, getState) => {
    const state = getState();
    const weightTrend = selectWeightTrend(state);
    const fields: Omit<CreatePhotoApiArg['photoUploadFields'], 'file'> = {
      date: selectToday(state),
      forecastDate: weightTrend?.forecast.date,
      forecastWeightKg: weightTrend?.forecast.value,
      forecastBodyFatPct: selectBodyFatTrend(state)?.forecast.value,
      weeklyRateKg: weightTrend?.weeklyRate,
    };
    const result = await dispatch(postFile<PhotoView>('/photos', file, fields, controls));
    // Also after a failure: the server may have stored the file before the response was lost.
    dispatch(api.util.invalidateTags(['photos']));
    return result;
  };
}

export function uploadFormCheck(
  exerciseId: string,
  file: LocalFile,
  controls: UploadControls,
): AppThunk<Promise<UploadResult<FormCheckView>>> {
  return async (dispatch) => {
    const fields: Omit<CreateFormCheckApiArg['formCheckUploadFields'], 'file'> = { exerciseId };
    const result = await dispatch(postFile<FormCheckView>('/formchecks', file, fields, controls));
    dispatch(api.util.invalidateTags(['formChecks']));
    return result;
  };
}
