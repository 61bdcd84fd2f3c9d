import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components/common/overlays/Sheet';
import type { Mode } from '../../../domain/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { updateProfile } from '../../../store/profile/thunks';
import { selectProfile } from '../../../store/rows/selectors';
import { ModeCards } from './ModeCards';

interface ModeSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Saves the chosen mode to the profile, then closes. */
export function ModeSheet({ isVisible, onClose }: ModeSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentMode = useAppSelector((state) => selectProfile(state)?.mode ?? null);

  async function saveMode(mode: Mode): Promise<void> {
    if (await dispatch(updateProfile({ mode }))) onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('settings.mode')}
      message={t('settings.modeHint')}
    >
      <ModeCards value={currentMode} onChange={saveMode} />
    </Sheet>
  );
}
