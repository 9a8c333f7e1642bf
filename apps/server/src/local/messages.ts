import { Controller, Get, Inject, Injectable, Param } from '@nestjs/common';
import { formatPhone, phoneInput } from '@seedha/domain';
import { Codes, CodeSender } from '../features/identity';
import { PushSender } from '../features/notifications';
import { Database, found, newId, OpenTo, parseInput } from '../platform';

/** The injection token of the function that shows a line to whoever runs the server. */
export const ANNOUNCE = Symbol('Announce');
export type Announce = (line: string) => void;

@Injectable()
export class LocalCodeSender extends CodeSender {
  constructor(@Inject(ANNOUNCE) private readonly announce: Announce) {
    super();
  }

  send(phone: string, code: string): Promise<{ messageId: string }> {
    this.announce(`Code for ${formatPhone(phone)}: ${code}`);
    return Promise.resolve({ messageId: newId() });
  }
}

/** No device is alerted. The notification's row is already written, and the app fetches it. */
export class LocalPushSender extends PushSender {
  send(): Promise<void> {
    return Promise.resolve();
  }
}

@Controller('local/codes')
@OpenTo('public')
export class LocalCodesController {
  constructor(
    private readonly db: Database,
    private readonly codes: Codes,
  ) {}

  @Get(':phone')
  async get(@Param('phone') phone: string): Promise<{ code: string }> {
    return {
      code: found(await this.codes.reveal(this.db, { phone: parseInput(phoneInput, phone) })),
    };
  }
}
