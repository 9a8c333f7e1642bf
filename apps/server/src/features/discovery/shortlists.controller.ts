import { Controller } from '@nestjs/common';
import { api } from '@seedha/api/contract';
import { Handles, type Call, type Reply } from '../../platform';
import { Shortlists } from './shortlists.service';

const {
  listShortlists,
  createShortlist,
  getShortlist,
  renameShortlist,
  deleteShortlist,
  addToShortlist,
  removeFromShortlist,
} = api.discovery;

@Controller()
export class ShortlistsController {
  constructor(private readonly shortlists: Shortlists) {}

  @Handles(listShortlists)
  async list({ caller, params }: Call<typeof listShortlists>): Reply<typeof listShortlists> {
    return { items: await this.shortlists.list(caller.id, params.brandId) };
  }

  @Handles(createShortlist)
  create({ caller, params, body }: Call<typeof createShortlist>): Reply<typeof createShortlist> {
    return this.shortlists.create(caller.id, params.brandId, body.name);
  }

  @Handles(getShortlist)
  get({ caller, params, query }: Call<typeof getShortlist>): Reply<typeof getShortlist> {
    return this.shortlists.page(caller.id, params.shortlistId, query);
  }

  @Handles(renameShortlist)
  rename({ caller, params, body }: Call<typeof renameShortlist>): Reply<typeof renameShortlist> {
    return this.shortlists.rename(caller.id, params.shortlistId, body.name);
  }

  @Handles(deleteShortlist)
  delete({ caller, params }: Call<typeof deleteShortlist>): Reply<typeof deleteShortlist> {
    return this.shortlists.delete(caller.id, params.shortlistId);
  }

  @Handles(addToShortlist)
  add({ caller, params }: Call<typeof addToShortlist>): Reply<typeof addToShortlist> {
    return this.shortlists.add(caller.id, params);
  }

  @Handles(removeFromShortlist)
  remove({ caller, params }: Call<typeof removeFromShortlist>): Reply<typeof removeFromShortlist> {
    return this.shortlists.remove(caller.id, params);
  }
}
