import { addAdmin } from '../features/identity';
import { LocalModule } from '../local/local.module';
import { MovableClock } from '../platform/clock';
import type { Platform } from '../platform/platform.module';
import { startServer } from '../server';
import { SAMPLE_ADMIN_PHONE } from './accounts';
import { Actors } from './actors';
import { playMarketplace } from './marketplace';

/** Plays the sample people against a private server whose clock can be put back. */
export async function loadSampleData(platform: Platform): Promise<void> {
  const clock = new MovableClock();
  const settings = { ...platform.settings, HOST: '127.0.0.1', PORT: 0, PUBLIC_URL: undefined };
  const server = await startServer({
    platform: { ...platform, settings, clock },
    providers: LocalModule.of(),
  });
  try {
    await addAdmin(platform.connection.db, SAMPLE_ADMIN_PHONE, clock.now());
    await playMarketplace(new Actors({ origin: server.url }, () => clock.today()));
  } finally {
    await server.close();
  }
}
