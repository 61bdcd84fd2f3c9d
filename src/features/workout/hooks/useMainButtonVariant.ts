import { useDraftSelector } from './useDraft';

/** A screen has one white pill. While the rest timer is that pill, the main button is outlined. */
export function useMainButtonVariant(): 'primary' | 'outline' {
  return useDraftSelector((draft) => draft.restTimer !== null) ? 'outline' : 'primary';
}
