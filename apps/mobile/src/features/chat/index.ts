export { MessageButton } from './MessageButton';
