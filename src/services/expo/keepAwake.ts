import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function keepScreenAwake(): () => void {
  // With one tag per caller, the screen stays on until the last of them releases it.
  const tag = randomUUID();
  // Android rejects both calls while the activity is destroyed, when there is no screen to keep on.
  activateKeepAwakeAsync(tag).catch(() => {});
  return () => {
    deactivateKeepAwake(tag).catch(() => {});
  };
}
