import type { ReactElement, ReactNode } from 'react';

import { ConfirmProvider } from './ConfirmProvider';
import { OverlayHost } from './OverlayHost';
import { ToastProvider } from './ToastProvider';

/** Provides sheets, the confirmation and toasts, each usable from inside the others. */
export function OverlayProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <ToastProvider>
      <ConfirmProvider>
        {(confirmationSheet) => (
          <OverlayHost>
            {children}
            {confirmationSheet}
          </OverlayHost>
        )}
      </ConfirmProvider>
    </ToastProvider>
  );
}
