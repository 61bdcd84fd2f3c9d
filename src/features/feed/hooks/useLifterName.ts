import { useTranslation } from 'react-i18next';

import type { LifterName } from '../../../api/api.generated';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/session/selectors';

/** Returns a function that gives a lifter's name, or "You" for the signed-in user. */
export function useLifterName(): (lifter: LifterName) => string {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId);
  return (lifter) => (lifter.userId === userId ? t('social.you') : lifter.displayName);
}
