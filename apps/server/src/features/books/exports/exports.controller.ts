import { Controller, Get, Query, Res } from '@nestjs/common';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { OpenTo } from '../../../platform';
import { Exports, EXPORTS_PATH } from './exports.service';

/** Open to all, because a download sends no token: the address carries its own pass. */
@Controller(EXPORTS_PATH)
@OpenTo('public')
export class ExportsController {
  constructor(private readonly exports: Exports) {}

  @Get()
  async download(@Query('pass') pass: unknown, @Res() response: FastifyReply): Promise<void> {
    const { fileName, file } = await this.exports.open(String(pass));
    await response
      .headers({
        'content-type': fileName.endsWith('.pdf') ? 'application/pdf' : 'text/csv; charset=utf-8',
        'content-length': (await file.stat()).size,
        'content-disposition': contentDisposition(fileName),
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
      })
      .send(file.createReadStream());
  }
}
