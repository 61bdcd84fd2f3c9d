import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { TextField } from '../../../components/common/forms/TextField';
import { Sheet } from '../../../components/common/overlays/Sheet';
import { LIMITS } from '../../../domain/limits.generated';

interface NoteSheetProps {
  title: string;
  notes: string;
  /** Called on every keystroke, so that closing the sheet loses nothing. */
  onChange: (notes: string) => void;
  onClose: () => void;
}

export function NoteSheet({ title, notes, onChange, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={title}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <TextField
        label={t('common.notes')}
        defaultValue={notes}
        onChangeText={onChange}
        maxLength={LIMITS.notes.max}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
