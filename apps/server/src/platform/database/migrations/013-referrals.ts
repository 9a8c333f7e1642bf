export const referrals = /* sql */ `
create type referral_status as enum ('joined', 'qualified', 'rewarded', 'declined');

create table referral_codes (
  user_id uuid primary key references users,
  code text not null unique
);

create table referrals (
  id uuid primary key,
  referrer_id uuid not null references users,
  referee_id uuid not null unique references users check (referee_id <> referrer_id),
  -- A keyed digest, so that a number earns once even if its account is gone.
  phone_fingerprint text not null unique,
  status referral_status not null default 'joined',
  deal_id uuid references deals check ((status = 'joined') = (deal_id is null)),
  joined_at timestamptz not null,
  qualified_at timestamptz
);
create index on referrals (referrer_id, id);
create index on referrals (id) where status = 'qualified';

alter table payouts add foreign key (referral_id) references referrals;
`;
