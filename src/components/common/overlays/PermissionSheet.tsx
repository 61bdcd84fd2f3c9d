import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import type { IconName } from '../Icon';
import { Sheet } from './Sheet';

interface PermissionAction {
  label: string;
  onPress: () => void;
}

interface PermissionSheetProps {
  isVisible: boolean;
  onClose: () => void;
  icon: IconName;
  title: string;
  /** Why the app asks, or what a denial means. */
  message: string;
  /** Requests the permission, or opens the system settings after a denial. */
  action: PermissionAction;
  /** A way forward without the permission. */
  alternativeAction?: PermissionAction;
}

export function PermissionSheet({
  action,
  alternativeAction,
  ...sheetProps
}: PermissionSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button {...action} />
          {alternativeAction && <Button {...alternativeAction} variant="secondary" />}
          <Button
            label={t('common.notNow')}
            variant="ghost"
            size="medium"
            onPress={sheetProps.onClose}
          />
        </>
      }
    />
  );
}
