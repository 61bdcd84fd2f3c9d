import { useEffect, useState } from 'react';

import { useServices } from '../../../services/ServicesContext';

export function useIsAppActive(): boolean {
  const { appState } = useServices();
  const [isActive, setIsActive] = useState(true);
  useEffect(() => appState.subscribe(setIsActive), [appState]);
  return isActive;
}
