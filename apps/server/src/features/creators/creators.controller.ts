import { Controller, Get, Redirect, Req } from '@nestjs/common';
import { api } from '@seedha/api/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Handles, OpenTo, parseInput, type Call, type Reply } from '../../platform';
import { Creators } from './creators.service';
import { INSTAGRAM_CALLBACK_PATH, InstagramLogin } from './instagram-login.service';

const { saveCreatorProfile, startInstagramLogin, linkInstagram } = api.creators;

const instagramAnswer = z.object({
  state: z.string().default(''),
  code: z.string().optional(),
  error: z.string().optional(),
});

@Controller()
export class CreatorsController {
  constructor(
    private readonly creators: Creators,
    private readonly login: InstagramLogin,
  ) {}

  @Handles(saveCreatorProfile)
  saveProfile({ caller, body }: Call<typeof saveCreatorProfile>): Reply<typeof saveCreatorProfile> {
    return this.creators.save(caller.id, body);
  }

  @Handles(startInstagramLogin)
  startLogin({
    caller,
    body,
    request,
  }: Call<typeof startInstagramLogin>): Reply<typeof startInstagramLogin> {
    return this.login.start(caller.id, body.returnTo, request.publicOrigin);
  }

  @Get(INSTAGRAM_CALLBACK_PATH)
  @OpenTo('public')
  @Redirect()
  bounceToApp(@Req() request: FastifyRequest): { url: string } {
    return {
      url: this.login.bounceUrl(parseInput(instagramAnswer, request.query), request.publicOrigin),
    };
  }

  @Handles(linkInstagram)
  link({ caller, body, request }: Call<typeof linkInstagram>): Reply<typeof linkInstagram> {
    return this.login.finish(caller.id, body, request.publicOrigin);
  }
}
