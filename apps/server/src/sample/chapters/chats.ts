import { randomUUID } from 'node:crypto';
import { drawPost } from '../../local/art';
import { brands } from '../cast/brands';
import { exchanges, type Exchange, type Line } from '../cast/conversations';
import { kavita, meera } from '../cast/creators';
import { dataOf, upload, type Person } from '../person';
import type { Chapter, Story } from '../story';

const REPLY_GAP_DAYS = 0.012;

async function readAll(reader: Person, threadId: string, seq: number): Promise<void> {
  await reader.api.POST('/threads/{threadId}/read', {
    params: { path: { threadId } },
    body: { seq },
  });
}

async function say(
  story: Story,
  exchange: Exchange,
  [side, text, attachment]: Line,
): Promise<void> {
  const brand = story.brands.of(exchange.brand);
  const creator = story.creators.of(exchange.creator.phone);
  const [writer, reader] = side === 'brand' ? [brand, creator] : [creator, brand];
  const pair = { brandId: brand.brandId, creatorId: creator.id };
  const { id: threadId } = await dataOf(writer.api.POST('/threads', { body: pair }));
  const params = { path: { threadId } };
  const { thread } = await dataOf(writer.api.GET('/threads/{threadId}/messages', { params }));
  await readAll(writer, threadId, thread.lastSeq);

  const photo = attachment === 'photo' && (await drawPost(text, brands[exchange.brand].category));
  const body = {
    id: randomUUID(),
    text,
    imageId: photo ? (await upload(writer, 'chat', photo)).id : undefined,
    dealId: attachment === 'deal' ? thread.deals[0]?.id : undefined,
  };
  const { seq } = await dataOf(writer.api.POST('/threads/{threadId}/messages', { params, body }));
  if (exchange.daysAgo > 1) await readAll(reader, threadId, seq);
}

/** The offered accounts talk over their deals, and each has something unread from today. */
export const chats: Chapter = (story) => {
  for (const exchange of exchanges)
    exchange.lines.forEach((line, index) => {
      story.timeline.at(exchange.daysAgo - index * REPLY_GAP_DAYS, () =>
        say(story, exchange, line),
      );
    });

  // Every deal opens a thread with its card, which they will have seen by now.
  story.timeline.at(2.4, async () => {
    for (const { phone } of [meera, kavita]) {
      const creator = story.creators.of(phone);
      const { items } = await dataOf(creator.api.GET('/threads'));
      for (const { id, lastSeq } of items) await readAll(creator, id, lastSeq);
    }
  });
};
