import { Module } from '@nestjs/common';

import { DealsModule } from '../deals';
import { FilesModule } from '../files';
import { IdentityModule } from '../identity';
import { NotificationsModule } from '../notifications';
import { InvoiceFiles } from './invoices/invoice-files.service';
import { InvoicesController } from './invoices/invoices.controller';
import { Invoicing } from './invoices/invoicing.service';
import { Ledger } from './ledger.service';
import { Checkout } from './payments/checkout.service';
import { OrderWatch } from './payments/order-watch.service';
import { PaymentsController } from './payments/payments.controller';
import { Refunds } from './payments/refunds.service';
import { Settlement } from './payments/settlement.service';
import { EarningsController } from './payouts/earnings.controller';
import { Earnings } from './payouts/earnings.service';
import { PayoutAttempts } from './payouts/payout-attempts.service';
import { PayoutDetails } from './payouts/payout-details.service';
import { Payouts } from './payouts/payouts.service';

@Module({
  imports: [IdentityModule, FilesModule, NotificationsModule, DealsModule],
  controllers: [InvoicesController, PaymentsController, EarningsController],
  providers: [
    Ledger,
    Invoicing,
    InvoiceFiles,
    Checkout,
    OrderWatch,
    Settlement,
    Refunds,
    Payouts,
    PayoutAttempts,
    PayoutDetails,
    Earnings,
  ],
  exports: [Invoicing, Earnings, Payouts],
})
export class BillingModule {}
