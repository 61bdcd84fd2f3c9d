import { type ReactElement, type ReactNode, useContext, useLayoutEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useAndroidBack } from '../useAndroidBack';
import { OverlayControlsContext } from './OverlayHost';

let lastLayerId = 0;

interface OverlayProps {
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Renders `children` in the OverlayHost. They mount anew each time that the overlay opens, and
 * read the host's contexts, not the caller's: a form inside needs its own Formik provider.
 */
export function Overlay({ isVisible, ...props }: OverlayProps): ReactElement | null {
  return isVisible ? <OpenOverlay {...props} /> : null;
}

function OpenOverlay({ onClose, children }: Omit<OverlayProps, 'isVisible'>): null {
  const controls = useContext(OverlayControlsContext);
  if (!controls) throw new Error('Overlay must be rendered inside an OverlayHost');
  const layerIdRef = useRef(0);

  useAndroidBack(true, onClose);

  useLayoutEffect(() => {
    lastLayerId += 1;
    const layerId = lastLayerId;
    layerIdRef.current = layerId;
    Keyboard.dismiss();
    return () => controls.closeLayer(layerId);
  }, [controls]);

  useLayoutEffect(() => controls.showLayer(layerIdRef.current, children), [controls, children]);

  return null;
}
