import { preferences, setPreferences } from '@/lib/preferences';

/** Kept on the device: a browser may drop the page while its owner fetches the code from WhatsApp. */
export function rememberInvitation(invitation: string | null): void {
  if (invitation !== invitationCode()) setPreferences({ invitation });
}

export function invitationCode(): string | null {
  return preferences.get().invitation;
}
