import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { selectToken } from '../../../store/session/selectors';

/** Returns the props that load the API-relative `url` as the signed-in user. */
export function useMediaSource(url: string): { uri: string; token: string | null } {
  return { uri: useServices().apiUrl + url, token: useAppSelector(selectToken) };
}
