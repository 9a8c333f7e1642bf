export { INSTAGRAM_CALLBACK_PATH } from './instagram-login.service';
export { creatorCardColumns, creatorCardOf, type CreatorCardRow } from './creator-card';
export { CreatorsModule } from './creators.module';
export { Creators, type CreatorProfile } from './creators.service';
export {
  InstagramRefusal,
  InstagramSource,
  type InstagramAccount,
  type InstagramGrant,
} from './instagram-source';
