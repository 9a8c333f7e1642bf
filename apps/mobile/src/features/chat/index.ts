export { MessageButton } from './MessageButton';
export { useOutboxDelivery } from './outbox/useOutbox';
export { useUnreadChats } from './useUnreadChats';
