import { Controller } from '@nestjs/common';
import { api } from '@seedha/api/contract';
import { Handles, type Call, type Reply } from '../../platform';
import { Brands } from './brands.service';
import { Organisations } from './organisations.service';
import { ReviewQueue } from './review-queue.service';

const {
  saveAgency,
  createBrand,
  getBrand,
  updateBrand,
  listBrandSubmissions,
  approveBrand,
  rejectBrand,
} = api.brands;

@Controller()
export class BrandsController {
  constructor(
    private readonly brands: Brands,
    private readonly organisations: Organisations,
    private readonly queue: ReviewQueue,
  ) {}

  @Handles(saveAgency)
  saveAgency({ caller, body }: Call<typeof saveAgency>): Reply<typeof saveAgency> {
    return this.organisations.saveAgency(caller.id, body);
  }

  @Handles(createBrand)
  create({ caller, body }: Call<typeof createBrand>): Reply<typeof createBrand> {
    return this.brands.create(caller.id, body);
  }

  @Handles(getBrand)
  get({ caller, params }: Call<typeof getBrand>): Reply<typeof getBrand> {
    return this.brands.get(caller.id, params.brandId);
  }

  @Handles(updateBrand)
  update({ caller, params, body }: Call<typeof updateBrand>): Reply<typeof updateBrand> {
    return this.brands.update(caller.id, params.brandId, body);
  }

  @Handles(listBrandSubmissions)
  listSubmissions({
    query,
  }: Call<typeof listBrandSubmissions>): Reply<typeof listBrandSubmissions> {
    return this.queue.list(query);
  }

  @Handles(approveBrand)
  approve({ caller, params }: Call<typeof approveBrand>): Reply<typeof approveBrand> {
    return this.queue.decide(caller.id, params.submissionId, { status: 'approved', reason: null });
  }

  @Handles(rejectBrand)
  reject({ caller, params, body }: Call<typeof rejectBrand>): Reply<typeof rejectBrand> {
    return this.queue.decide(caller.id, params.submissionId, {
      status: 'rejected',
      reason: body.reason,
    });
  }
}
