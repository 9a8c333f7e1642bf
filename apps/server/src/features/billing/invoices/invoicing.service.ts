import { Inject, Injectable } from '@nestjs/common';
import {
  gstOn,
  isBarter,
  placeOfSupply,
  stateOfGstin,
  type Gst,
  type StateCode,
} from '@seedha/domain';
import { Clock, newId, SETTINGS, type Db, type Settings, type Tx } from '../../../platform';
import { buyerOf } from '../../brands';
import { DealLifecycle, type Deal } from '../../deals';
import { Ledger } from '../ledger.service';
import { takeNumber } from './numbering';

@Injectable()
export class Invoicing {
  constructor(
    private readonly clock: Clock,
    private readonly ledger: Ledger,
    @Inject(SETTINGS) private readonly settings: Settings,
    lifecycle: DealLifecycle,
  ) {
    lifecycle.moved.listen(async (tx, deal) => {
      if (deal.status === 'approved' && !isBarter(deal)) await this.issue(tx, deal);
    });
  }

  /** What an invoice issued today would charge. */
  async estimate(db: Db, deal: Pick<Deal, 'brandId' | 'amountPaise'>): Promise<Gst> {
    return this.gstFor(deal.amountPaise, placeOfSupply(await buyerOf(db, deal.brandId)));
  }

  private gstFor(amountPaise: number, place: StateCode): Gst {
    return gstOn(amountPaise, stateOfGstin(this.settings.SUPPLIER_GSTIN), place);
  }

  private async issue(tx: Tx, deal: Deal): Promise<void> {
    const buyer = await buyerOf(tx, deal.brandId);
    const place = placeOfSupply(buyer);
    const { gstPaise, ...amounts } = this.gstFor(deal.amountPaise, place);
    const { number, issuedAt } = await takeNumber(tx, this.clock, 'INV');
    const id = newId();
    await tx
      .insertInto('invoices')
      .values({
        id,
        number,
        issuedAt,
        dealId: deal.id,
        brandId: deal.brandId,
        organisationId: buyer.organisationId,
        supplierName: this.settings.SUPPLIER_NAME,
        supplierAddress: this.settings.SUPPLIER_ADDRESS,
        supplierGstin: this.settings.SUPPLIER_GSTIN,
        buyerName: buyer.legalName,
        buyerAddress: buyer.address,
        buyerGstin: buyer.gstin,
        placeOfSupply: place,
        sac: this.settings.INVOICE_SAC,
        brandName: deal.brandName,
        campaignTitle: deal.campaignTitle,
        creatorName: deal.creatorName,
        subtotalPaise: deal.amountPaise,
        ...amounts,
      })
      .execute();
    await this.ledger.post(tx, 'creatorEarned', {
      sourceId: id,
      dealId: deal.id,
      amountPaise: deal.amountPaise,
    });
    await this.ledger.post(tx, 'gstCharged', {
      sourceId: id,
      dealId: deal.id,
      amountPaise: gstPaise,
    });
  }
}
