import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { api } from '../../../api/api.generated';
import { useAppDispatch } from '../../../store/hooks';
import { SOCIAL_TAGS } from '../../../store/realtime/messages';

/** No event announces a new lifter nearby or a new week, and a tab stays mounted. */
export function useRefetchOnFocus(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(api.util.invalidateTags([...SOCIAL_TAGS]));
    }, [dispatch]),
  );
}
