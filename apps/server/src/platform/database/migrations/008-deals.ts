export const deals = /* sql */ `
create type deal_status as enum
  ('in_progress', 'submitted', 'changes_requested', 'approved', 'paid', 'cancelled');
create type deal_stage as enum ('accepted', 'submitted', 'paid', 'ended');
create type deal_actor as enum ('creator', 'brand', 'system');

create table deals (
  id uuid primary key,
  application_id uuid not null unique,
  offer_version integer not null,
  campaign_id uuid not null references campaigns,
  brand_id uuid not null references brands,
  creator_id uuid not null references creators,
  amount_paise bigint not null check (amount_paise >= 0),
  status deal_status not null check (status <> 'paid' or amount_paise > 0),
  stage deal_stage not null,
  draft_version integer not null default 0,
  due_on date not null,
  updated_at timestamptz not null,
  foreign key (application_id, offer_version) references offers
);
create index on deals (creator_id, status);
-- Deleting a draft campaign checks that no deal refers to it.
create index on deals (campaign_id);
create index on deals (brand_id, id);
create index on deals (brand_id, stage, id);
create index on deals (brand_id, updated_at) where status = 'submitted';
create index on deals (brand_id) where status = 'approved' and amount_paise > 0;

create table deal_history (
  deal_id uuid not null references deals,
  position bigint generated always as identity,
  status deal_status not null,
  actor deal_actor not null,
  user_id uuid references users,
  note text,
  at timestamptz not null,
  primary key (deal_id, position)
);
create trigger append_only before update or delete on deal_history execute function refuse_change();

create table drafts (
  deal_id uuid not null references deals,
  version integer not null,
  request_key uuid,
  caption text not null,
  links text[] not null,
  feedback text,
  created_at timestamptz not null,
  primary key (deal_id, version),
  unique (deal_id, request_key)
);

create table draft_files (
  deal_id uuid not null,
  version integer not null,
  position integer not null,
  file_id uuid not null references files,
  primary key (deal_id, version, position),
  foreign key (deal_id, version) references drafts
);
create index on draft_files (file_id);
`;
