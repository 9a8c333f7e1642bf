import 'reflect-metadata';
import {
  Module,
  type DynamicModule,
  type INestApplicationContext,
  type NestApplicationOptions,
  type Type,
} from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { BooksModule } from './features/books';
import { ChatModule } from './features/chat';
import { DiscoveryModule } from './features/discovery';
import { OverviewModule } from './features/overview';
import { ReferralsModule } from './features/referrals';
import { createAdapter } from './platform/http/adapter';
import { serveApiDocs } from './platform/http/api-docs';
import { ProblemFilter } from './platform/http/problem.filter';
import { serveSites } from './platform/http/sites';
import { PlatformModule, type Platform } from './platform/platform.module';

/** Each of these brings in the earlier features that it builds on. */
@Module({ imports: [DiscoveryModule, ChatModule, ReferralsModule, BooksModule, OverviewModule] })
class AppModule {}

const NEST_OPTIONS: Pick<NestApplicationOptions, 'logger' | 'abortOnError' | 'bodyParser'> = {
  logger: ['error'],
  abortOnError: false,
  bodyParser: false,
};

export interface ServerOptions {
  platform: Platform;
  /** A global module that provides the outside services, such as `PaymentGateway`. */
  providers: Type | DynamicModule;
  /** Holds the app's and the console's builds. Without it, only the API is served. */
  distDir?: string;
}

export interface Server {
  url: string;
  services: Pick<INestApplicationContext, 'get'>;
  close(): Promise<void>;
}

export async function startServer({
  platform,
  providers,
  distDir,
}: ServerOptions): Promise<Server> {
  const { settings, log } = platform;
  const adapter = await createAdapter(settings, log);
  const app = await NestFactory.create<NestFastifyApplication>(
    { module: AppModule, imports: [PlatformModule.of(platform), providers] },
    adapter,
    NEST_OPTIONS,
  );
  app.useGlobalFilters(new ProblemFilter());
  await serveApiDocs(adapter.getInstance());
  if (distDir) await serveSites(adapter.getInstance(), distDir);

  try {
    await app.listen(settings.PORT, settings.HOST);
  } catch (error) {
    await app.close();
    throw error;
  }
  return { url: await app.getUrl(), services: app, close: () => app.close() };
}
