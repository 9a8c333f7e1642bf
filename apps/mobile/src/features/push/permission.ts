import { i18n } from '@/i18n';
import { setPreferences } from '@/lib/preferences';
import { createStore } from '@/lib/store';
import { push, type PushPermission } from '@/platform/push';

/** Null until the channels exist and the system has answered, and wherever there is no push. */
export const permission = createStore<PushPermission | null>(null);

export async function refreshPermission(): Promise<void> {
  if (!push) return;
  await push.nameChannels((channel) => i18n.t(`push:channels.${channel}`));
  permission.set(await push.readPermission());
}

export async function askPermission(): Promise<void> {
  await push?.askPermission();
  await refreshPermission();
  setPreferences({ pushAsking: 'asked' });
}
