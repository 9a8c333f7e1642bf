import { offered } from '../accounts';
import type { Chapter } from '../story';

/** The offered accounts last caught up a few days ago, so only what came since is unread. */
export const notificationsAreRead: Chapter = ({ timeline, creators, brands }) => {
  for (const { phone } of [offered.meera, offered.kavita])
    timeline.at(4.2, () => creators.of(phone).api.POST('/notifications/read-all'));
  for (const brand of ['chaichowk', 'neeldhaaga'])
    timeline.at(2.4, () => brands.of(brand).api.POST('/notifications/read-all'));
};
