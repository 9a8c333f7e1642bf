import { searchWords } from '@seedha/domain';
import type { RawBuilder } from 'kysely';
import { wordVector } from '../../platform';

/** What search finds a creator by. The handle also counts whole, for those who type it without its dots. */
export function nameWordsOf(name: string, username: string | null): RawBuilder<string> {
  const handle = username ?? '';
  return wordVector(searchWords(`${name} ${handle} ${handle.replace(/[._]/g, '')}`));
}
