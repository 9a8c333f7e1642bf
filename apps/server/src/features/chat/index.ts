export { ChatModule } from './chat.module';
export { unreadChatsOf } from './threads.service';
