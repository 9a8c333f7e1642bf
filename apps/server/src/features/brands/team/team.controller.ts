import { Controller } from '@nestjs/common';
import { api } from '@seedha/api/contract';
import { Handles, type Call, type Reply } from '../../../platform';
import { ActivityLog } from './activity-log.service';
import { Invitations } from './invitations.service';
import { Teammates } from './teammates.service';

const { getTeam, saveTeammate, acceptInvitation, declineInvitation, listActivity } = api.team;

@Controller()
export class TeamController {
  constructor(
    private readonly activity: ActivityLog,
    private readonly invitations: Invitations,
    private readonly teammates: Teammates,
  ) {}

  @Handles(getTeam)
  async get({ caller }: Call<typeof getTeam>): Reply<typeof getTeam> {
    return { items: await this.teammates.list(caller.id) };
  }

  @Handles(saveTeammate)
  save({ caller, body }: Call<typeof saveTeammate>): Reply<typeof saveTeammate> {
    return this.teammates.save(caller.id, body);
  }

  @Handles(acceptInvitation)
  accept({ caller, params }: Call<typeof acceptInvitation>): Reply<typeof acceptInvitation> {
    return this.invitations.accept(caller.id, params.invitationId);
  }

  @Handles(declineInvitation)
  decline({ caller, params }: Call<typeof declineInvitation>): Reply<typeof declineInvitation> {
    return this.invitations.decline(caller.id, params.invitationId);
  }

  @Handles(listActivity)
  listActivity({ caller, params, query }: Call<typeof listActivity>): Reply<typeof listActivity> {
    return this.activity.list(caller.id, params.brandId, query);
  }
}
