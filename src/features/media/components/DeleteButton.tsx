import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../../api/errors';
import { IconButton } from '../../../components/common/IconButton';
import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { useToast } from '../../../components/common/overlays/ToastProvider';
import { useErrorText } from '../../../i18n/useErrorText';

interface DeleteButtonProps {
  title: string;
  message: string;
  deleteRecord: () => Promise<{ error?: unknown }>;
}

/** Asks first, then deletes the screen's record on the server and leaves the screen. */
export function DeleteButton({ title, message, deleteRecord }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmAndDelete(): Promise<void> {
    const confirmLabel = t('common.delete');
    const icon = 'trash-can-outline';
    if (!(await confirm({ title, message, confirmLabel, icon, isDestructive: true }))) return;

    setIsDeleting(true);
    const { error } = await deleteRecord();
    setIsDeleting(false);
    if (error && getErrorCode(error) !== 'not_found') {
      showToast({ message: getErrorText(getErrorCode(error)), isError: true });
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <IconButton
      icon="trash-can-outline"
      label={t('common.delete')}
      isDisabled={isDeleting}
      onPress={confirmAndDelete}
    />
  );
}
