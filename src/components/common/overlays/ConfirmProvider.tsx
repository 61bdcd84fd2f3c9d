import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../constants/theme';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { Sheet } from './Sheet';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks a question and resolves to false if it is cancelled or dismissed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm must be called inside a ConfirmProvider');
  return confirm;
}

/** Holds the question. It wraps the OverlayHost, so that overlays can ask one too. */
export function ConfirmProvider({
  children,
}: {
  children: (sheet: ReactNode) => ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>((nextConfirmation) => {
    resolveRef.current?.(false);
    setConfirmation(nextConfirmation);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function submitAnswer(isConfirmed: boolean): void {
    setConfirmation(null);
    resolveRef.current?.(isConfirmed);
  }

  const sheet = confirmation && (
    <Sheet
      isVisible
      onClose={() => submitAnswer(false)}
      title={confirmation.title}
      message={confirmation.message}
      icon={confirmation.icon ?? (confirmation.isDestructive ? 'trash-can-outline' : 'help')}
      iconColor={confirmation.isDestructive ? colors.red : undefined}
      footer={
        <>
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.isDestructive ? 'danger' : 'primary'}
            onPress={() => submitAnswer(true)}
            testID="confirm-button"
          />
          <Button
            label={confirmation.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => submitAnswer(false)}
          />
        </>
      }
    />
  );

  return <ConfirmContext value={confirm}>{children(sheet)}</ConfirmContext>;
}
