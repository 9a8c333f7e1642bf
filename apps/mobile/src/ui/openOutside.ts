import { Linking } from 'react-native';
import { i18n } from '@/i18n';
import { showToast } from './Toast';

/** Opens an address in the phone's own app for it, or in a new tab. */
export function openOutside(url: string): void {
  Linking.openURL(url).catch(() => showToast(i18n.t('linkFailed')));
}
