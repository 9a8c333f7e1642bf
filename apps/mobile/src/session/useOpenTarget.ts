import type { PushData } from '@seedha/api';
import { router } from 'expo-router';
import { switchWorkspace, useMe } from './account';

/** Opens the screen that a notification is about, in the workspace that it belongs to. */
export function useOpenTarget(): (target: PushData) => void {
  const { creator } = useMe();
  return ({ brandId, targetPath }) => {
    if (brandId ?? creator) switchWorkspace(brandId);
    router.push(targetPath);
  };
}
