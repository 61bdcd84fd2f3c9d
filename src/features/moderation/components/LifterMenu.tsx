import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type LifterName, useBlockUserMutation } from '../../../api/api.generated';
import { IconButton } from '../../../components/common/IconButton';
import { ActionSheet, type SheetAction } from '../../../components/common/overlays/ActionSheet';
import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { useRequestFeedback } from '../../remoteData';
import { ReportSheet } from './ReportSheet';

interface LifterMenuProps {
  lifter: LifterName;
  /** Listed above Report and Block. */
  actions?: readonly SheetAction[];
  onBlocked?: () => void;
  variant?: 'secondary' | 'ghost';
}

/** The button that opens every action on another lifter. */
export function LifterMenu({
  lifter,
  actions = [],
  onBlocked,
  variant,
}: LifterMenuProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const reportOutcome = useRequestFeedback();
  const [blockUser] = useBlockUserMutation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const name = lifter.displayName;

  async function blockLifter(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('social.block.title', { name }),
      message: t('social.block.message'),
      confirmLabel: t('social.block.action'),
      icon: 'cancel',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const request = blockUser({ blockRequest: { userId: lifter.userId } });
    if (await reportOutcome(request, t('social.block.done', { name }))) onBlocked?.();
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('social.lifterActions', { name })}
        variant={variant}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={name}
        actions={[
          ...actions,
          {
            label: t('social.report.action'),
            icon: 'flag-outline',
            onPress: () => setOpenSheet('report'),
          },
          {
            label: t('social.block.action'),
            icon: 'cancel',
            isDestructive: true,
            onPress: blockLifter,
          },
        ]}
      />
      {openSheet === 'report' && <ReportSheet lifter={lifter} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
