import { useEffect } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { selectProfile } from '../../../store/rows/selectors';
import { changeLanguage } from '../languagePreference';

/** Follows the profile's language, whether it was changed here or on another device. */
export function useProfileLanguage(): void {
  const services = useServices();
  const code = useAppSelector((state) => selectProfile(state)?.language);

  useEffect(() => {
    if (code !== undefined) void changeLanguage(services, code);
  }, [services, code]);
}
