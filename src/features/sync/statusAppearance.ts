import type { IconName } from '../../components/common/Icon';
import { colors } from '../../constants/theme';
import type { SyncStatus } from '../../store/sync/selectors';

export const STATUS_APPEARANCES: Record<SyncStatus, { icon: IconName; color?: string }> = {
  synced: { icon: 'cloud-check-outline', color: colors.green },
  syncing: { icon: 'cloud-upload-outline' },
  offline: { icon: 'cloud-off-outline' },
  retrying: { icon: 'cloud-refresh-outline' },
  paused: { icon: 'database-alert-outline', color: colors.orange },
  rejected: { icon: 'cloud-alert-outline', color: colors.orange },
};
