import type { LocalNotification, NotificationService } from '../../src/services/notifications';
import { FakePermission } from './FakePermission';

export class FakeNotifications implements NotificationService {
  permission = new FakePermission();
  isExactTimingOptIn = false;
  pending: LocalNotification[] = [];

  async schedule(notification: LocalNotification): Promise<void> {
    if (this.permission.status !== 'granted') return;
    this.pending = [...this.pending.filter(({ id }) => id !== notification.id), notification];
  }

  async cancel(id: string): Promise<void> {
    this.pending = this.pending.filter((notification) => notification.id !== id);
  }
}
