import { notifications } from '@mantine/notifications';
import type { Tone } from './theme';

export function toast(message: string, tone: Tone): void {
  notifications.show({
    message,
    color: `var(--${tone})`,
    withBorder: true,
    withCloseButton: false,
    styles: { description: { color: 'var(--ink)' } },
  });
}
