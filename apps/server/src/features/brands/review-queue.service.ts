import { Injectable } from '@nestjs/common';
import type { api } from '@seedha/api/contract';
import {
  AppError,
  Database,
  found,
  pagedBy,
  query,
  Signal,
  toPage,
  type PageRequest,
  type Reply,
  type Row,
  type Tx,
} from '../../platform';
import { Admins } from '../identity';
import { Notifier } from '../notifications';
import { brandApproved, brandChangeApproved, brandRejected } from './notices';
import { lockBrand, showValues } from './submissions.service';
import { teamOf } from './access';

const waiting = query((db, page: PageRequest) =>
  db
    .selectFrom('brandSubmissions as submission')
    .innerJoin('brands', 'brands.id', 'submission.brandId')
    .innerJoin('organisations', 'organisations.id', 'brands.organisationId')
    .innerJoin('users', 'users.id', 'organisations.ownerId')
    .selectAll('submission')
    .select([
      'brands.name as nameInUse',
      'brands.logoId as logoInUse',
      'brands.gstin as gstinInUse',
    ])
    .select([
      'reviewStatus',
      'website',
      'category',
      'type',
      'legalName',
      'address',
      'state',
      'phone as ownerPhone',
    ])
    .select((eb) =>
      eb
        .selectFrom('brandSubmissions as earlier')
        .select('earlier.rejectReason')
        .whereRef('earlier.brandId', '=', 'brands.id')
        .where('earlier.status', '!=', 'pending')
        .orderBy('earlier.id', 'desc')
        .limit(1)
        .as('lastRejectReason'),
    )
    .where('submission.isOpen', '=', true)
    .where('submission.status', '=', 'pending')
    .$call(pagedBy('submission.id', page, 'asc')),
);

type Decision = { status: 'approved'; reason: null } | { status: 'rejected'; reason: string };

@Injectable()
export class ReviewQueue {
  readonly renamed = new Signal<{ brandId: string; name: string }>();

  constructor(
    private readonly db: Database,
    private readonly admins: Admins,
    private readonly notifier: Notifier,
  ) {}

  async list(page: PageRequest): Reply<typeof api.brands.listBrandSubmissions> {
    return toPage(await waiting.all(this.db, page), page, (row) => ({
      ...row,
      submitted: showValues(row),
      approved:
        row.reviewStatus === 'approved'
          ? showValues({ name: row.nameInUse, logoId: row.logoInUse, gstin: row.gstinInUse })
          : null,
      organisation: row,
    }));
  }

  /** A decision names a submission, so it never lands on values that the admin did not see. */
  decide(adminId: string, submissionId: string, decision: Decision): Promise<void> {
    return this.db.inTransaction(async (tx) => {
      const byId = tx.selectFrom('brandSubmissions').selectAll().where('id', '=', submissionId);
      const brand = await lockBrand(tx, found(await byId.executeTakeFirst()).brandId);
      const submission = await byId.executeTakeFirstOrThrow();
      if (submission.status === decision.status) return;
      if (submission.status !== 'pending' || !submission.isOpen)
        throw new AppError('already_decided');

      const { status, reason } = decision;
      await tx
        .updateTable('brandSubmissions')
        .set({ status, rejectReason: reason, isOpen: status === 'rejected' })
        .where('id', '=', submissionId)
        .execute();
      await this.admins.logAction(tx, {
        adminId,
        action: `brand_${status}`,
        subjectId: submissionId,
        reason,
      });
      await (status === 'approved'
        ? this.approve(tx, brand, submission)
        : this.reject(tx, brand, reason));
    });
  }

  private async approve(
    tx: Tx,
    brand: Row<'brands'>,
    { name, logoId, gstin }: Row<'brandSubmissions'>,
  ): Promise<void> {
    await tx
      .updateTable('brands')
      .set({ name, logoId, gstin, reviewStatus: 'approved' })
      .where('id', '=', brand.id)
      .execute();
    if (name !== brand.name) await this.renamed.emit(tx, { brandId: brand.id, name });
    const notice = brand.reviewStatus === 'approved' ? brandChangeApproved : brandApproved;
    await this.notifier.tell(tx, await teamOf(tx, brand.id, 'manageCampaigns'), notice, {
      brand: name,
    });
  }

  private async reject(tx: Tx, brand: Row<'brands'>, reason: string): Promise<void> {
    if (brand.reviewStatus !== 'approved')
      await tx
        .updateTable('brands')
        .set({ reviewStatus: 'rejected' })
        .where('id', '=', brand.id)
        .execute();
    await this.notifier.tell(tx, await teamOf(tx, brand.id, 'editBrand'), brandRejected, {
      brand: brand.name,
      reason,
    });
  }
}
