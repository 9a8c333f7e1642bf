export { addAdmin, Admins } from './admins.service';
export { CodeSender } from './code-sender';
export { Codes, type CodeSent } from './codes.service';
export { IdentityModule } from './identity.module';
export { Sessions } from './sessions.service';
export { Users } from './users.service';
