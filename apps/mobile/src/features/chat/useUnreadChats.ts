import { useMe, useSide } from '@/session';
import { useActiveBrand } from '@/session/account';

/** Whose chats are shown: the brand being worked on, or else the creator's own. */
export function useChatBrandId(): string | undefined {
  const brand = useActiveBrand();
  return useSide() === 'brand' ? brand?.id : undefined;
}

export function useUnreadChats(): number {
  const brandId = useChatBrandId() ?? null;
  return useMe().unreadChats.find((unread) => unread.brandId === brandId)?.count ?? 0;
}
