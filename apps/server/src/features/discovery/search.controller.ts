import { Controller } from '@nestjs/common';
import { api } from '@seedha/api/contract';
import { Handles, type Call, type Reply } from '../../platform';
import { Profiles } from './profiles.service';
import { CreatorSearch } from './search.service';

const { searchCreators, getCreator, saveCreatorNote } = api.discovery;

@Controller()
export class SearchController {
  constructor(
    private readonly profiles: Profiles,
    private readonly creators: CreatorSearch,
  ) {}

  @Handles(searchCreators)
  search({ caller, params, query }: Call<typeof searchCreators>): Reply<typeof searchCreators> {
    return this.creators.page(caller.id, params.brandId, query);
  }

  @Handles(getCreator)
  get({ caller, params }: Call<typeof getCreator>): Reply<typeof getCreator> {
    return this.profiles.get(caller.id, params);
  }

  @Handles(saveCreatorNote)
  saveNote({ caller, params, body }: Call<typeof saveCreatorNote>): Reply<typeof saveCreatorNote> {
    return this.profiles.saveNote(caller.id, params, body.note);
  }
}
