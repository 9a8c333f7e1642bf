export const books = /* sql */ `
create index on invoices (issued_at);
create index on credit_notes (issued_at);
create index on payout_attempts (sent_at) where status = 'sent';

-- Legal name, PAN and GSTIN are sealed together, since a GSTIN contains the PAN.
create table tax_details (
  payee_id uuid primary key references users,
  sealed text not null
);

create function financial_year_of(instant timestamptz) returns integer language sql immutable as $$
  select extract(year from (instant at time zone 'UTC') + interval '330 minutes' - interval '3 months')::integer
$$;

-- Running totals, so that a page of the register costs the same however many were paid.
create table payee_years (
  payee_id uuid not null references users,
  financial_year integer not null,
  total_paise bigint not null,
  payout_count integer not null,
  primary key (payee_id, financial_year)
);
create index on payee_years (financial_year, total_paise, payee_id);

create function count_payout(attempt payout_attempts, times integer) returns void language sql as $$
  insert into payee_years
  select payee_id, financial_year_of((attempt).sent_at), times * amount_paise, times
  from payouts where id = (attempt).payout_id and (attempt).status = 'sent'
  on conflict (payee_id, financial_year) do update set
    total_paise = payee_years.total_paise + excluded.total_paise,
    payout_count = payee_years.payout_count + excluded.payout_count
$$;

create function keep_payee_years() returns trigger language plpgsql as $$
begin
  if (old.status, old.sent_at) is distinct from (new.status, new.sent_at) then
    perform count_payout(old, -1);
    perform count_payout(new, 1);
  end if;
  return null;
end $$;
create trigger keep_payee_years after insert or update on payout_attempts
  for each row execute function keep_payee_years();

perform count_payout(payout_attempts, 1) from payout_attempts;
`;
