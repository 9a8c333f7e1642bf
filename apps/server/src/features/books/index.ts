export { auditBooks, type Audit } from './audit/audit';
export { BooksModule } from './books.module';
