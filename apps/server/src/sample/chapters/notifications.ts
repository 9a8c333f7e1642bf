import { offered } from '../accounts';
import type { Chapter } from '../story';

/** The offered accounts last caught up two days ago, so only what came since is unread. */
export const notificationsAreRead: Chapter = ({ timeline, creators, brands }) => {
  timeline.at(2.4, async () => {
    const readers = [
      creators.of(offered.meera.phone),
      creators.of(offered.kavita.phone),
      brands.of('chaichowk'),
      brands.of('neeldhaaga'),
    ];
    for (const { api } of readers) await api.POST('/notifications/read-all');
  });
};
