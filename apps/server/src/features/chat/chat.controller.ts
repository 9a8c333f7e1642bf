import { Controller } from '@nestjs/common';
import { api } from '@seedha/api/contract';
import { Handles, type Call, type Reply } from '../../platform';
import { History } from './history.service';
import { Messaging } from './messaging.service';
import { Threads } from './threads.service';

const { openThread, listThreads, listMessages, sendMessage, readThread } = api.chat;

@Controller()
export class ChatController {
  constructor(
    private readonly history: History,
    private readonly messaging: Messaging,
    private readonly threads: Threads,
  ) {}

  @Handles(openThread)
  open({ caller, body }: Call<typeof openThread>): Reply<typeof openThread> {
    return this.threads.open(caller.id, body);
  }

  @Handles(listThreads)
  list({ caller, query }: Call<typeof listThreads>): Reply<typeof listThreads> {
    return this.threads.list(caller.id, query);
  }

  @Handles(listMessages)
  listMessages({ caller, params, query }: Call<typeof listMessages>): Reply<typeof listMessages> {
    return this.history.page(caller, params.threadId, query);
  }

  @Handles(sendMessage)
  async send({ caller, params, body }: Call<typeof sendMessage>): Reply<typeof sendMessage> {
    return this.history.message(
      caller,
      await this.messaging.send(caller.id, params.threadId, body),
    );
  }

  @Handles(readThread)
  read({ caller, params, body }: Call<typeof readThread>): Reply<typeof readThread> {
    return this.messaging.read(caller.id, params.threadId, body.seq);
  }
}
