import { api, type FeedWorkout } from '../../../api/api.generated';
import { useToast } from '../../../components/common/overlays/ToastProvider';
import { useServices } from '../../../services/ServicesContext';
import { isDuplicateHeartError, selectHasGivenHeart } from '../../../store/hearts/heartsSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/session/selectors';
import { useRequestErrorText } from '../../remoteData';

interface Heart {
  count: number;
  isGiven: boolean;
  isOwnWorkout: boolean;
  /** Does nothing once the heart is given. */
  giveHeart(): Promise<void>;
}

export function useHeart(workout: FeedWorkout): Heart {
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getRequestErrorText = useRequestErrorText();
  const isOwnWorkout = useAppSelector(selectUserId) === workout.author.userId;
  const isGivenLocally = useAppSelector((state) => selectHasGivenHeart(state, workout.id));
  const isGiven = workout.hasOwnHeart || isGivenLocally;
  const isUncounted = isGivenLocally && !workout.hasOwnHeart;

  async function giveHeart(): Promise<void> {
    if (isGiven) return;
    haptics.playImpact();
    const heartRequest = { sessionId: workout.id };
    const { error } = await dispatch(api.endpoints.giveHeart.initiate({ heartRequest }));
    if (error && !isDuplicateHeartError(error)) {
      showToast({ message: getRequestErrorText(error), isError: true });
    }
  }

  return { count: workout.heartCount + (isUncounted ? 1 : 0), isGiven, isOwnWorkout, giveHeart };
}
