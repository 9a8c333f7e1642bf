import { chooseRoleRequest, type Schemas } from '@seedha/api';
import type { z } from 'zod';
import { api, client, queryClient } from '@/api';
import { localRefusal } from '@/api/errors';
import { switchWorkspace, useMe } from '@/session';
import { rememberLink } from '@/session/pendingLink';
import { useRequestForm, type RequestForm } from '@/ui';
import { nameRequest } from '../NameField';

const joinRequest = chooseRoleRequest
  .pick({ consent: true, adult: true })
  .extend(nameRequest.shape);

type JoinValues = z.input<typeof joinRequest>;

/** Each step is safe to repeat, so a retry picks up wherever the connection broke. */
async function join(
  { id, brands }: Schemas['Invitation'],
  { name, ...agreed }: JoinValues,
): Promise<void> {
  // A role is for good, so none is chosen for an invitation that has been withdrawn meanwhile.
  const { account, invitations } = await queryClient.query({
    ...api.queryOptions('get', '/me'),
    staleTime: 0,
  });
  if (!invitations.some((waiting) => waiting.id === id)) throw localRefusal('not_found');

  if (!account.role) await client.PUT('/me/role', { body: { role: 'brand', ...agreed } });
  if (!account.name) await client.PATCH('/me', { body: { name } });
  await client.POST('/invitations/{invitationId}/accept', {
    params: { path: { invitationId: id } },
  });
  rememberLink(null);
  switchWorkspace(brands[0]?.id ?? null);
}

/** What the account has already given is filled in, and its fields can be left out. */
export function useJoinForm(
  invitation: Schemas['Invitation'],
  onSuccess?: () => void,
): RequestForm<JoinValues> {
  const { account } = useMe();
  const hasAgreed = account.role !== null;
  return useRequestForm({
    schema: joinRequest,
    defaultValues: { name: account.name ?? '', consent: hasAgreed, adult: hasAgreed },
    send: (values) => join(invitation, values),
    onSuccess,
  });
}
