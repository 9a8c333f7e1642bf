export const notifications = /* sql */ `
create table notifications (
  id uuid primary key,
  user_id uuid not null references users,
  brand_id uuid,
  kind text not null,
  facts jsonb not null,
  target_path text not null,
  created_at timestamptz not null,
  read_at timestamptz
);
create index on notifications (user_id, id);
create index on notifications (user_id) where read_at is null;
`;
