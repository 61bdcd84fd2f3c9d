import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useDeleteGymLocationMutation,
  useGetPartnerSettingsQuery,
} from '../../../api/api.generated';
import { IconButton } from '../../../components/common/IconButton';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { colors } from '../../../constants/theme';
import { useRequestFeedback } from '../../remoteData';

/** The stored location with a button that removes it. Nothing while there is none. */
export function SavedGymLocation(): ReactElement | null {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const reportOutcome = useRequestFeedback();
  const gymLocation = useGetPartnerSettingsQuery().data?.gymLocation;
  const [deleteGymLocation] = useDeleteGymLocationMutation();

  async function removeLocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('gymLocation.remove.title'),
      message: t('gymLocation.remove.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await reportOutcome(deleteGymLocation());
  }

  if (!gymLocation) return null;
  return (
    <ListCard testID="saved-gym-location">
      <ListRow
        icon="map-marker-check-outline"
        iconColor={colors.green}
        title={gymLocation.cityName ?? t('gymLocation.devicePosition')}
        subtitle={t(gymLocation.cityName ? 'gymLocation.cityHint' : 'gymLocation.deviceHint')}
        action={
          <IconButton
            icon="trash-can-outline"
            label={t('common.remove')}
            variant="ghost"
            onPress={removeLocation}
          />
        }
      />
    </ListCard>
  );
}
