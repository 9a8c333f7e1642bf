import { Module } from '@nestjs/common';
import { Profiles } from './profiles.service';
import { SearchController } from './search.controller';
import { CreatorSearch } from './search.service';
import { ShortlistsController } from './shortlists.controller';
import { Shortlists } from './shortlists.service';

@Module({
  controllers: [SearchController, ShortlistsController],
  providers: [CreatorSearch, Profiles, Shortlists],
})
export class DiscoveryModule {}
