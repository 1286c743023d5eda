import type { ApiClient } from '@glimmerlane/mobile/src/api/ApiClient';
import type { MailMessage } from '@glimmerlane/server/mail/Mailer';
import type { TestUser } from '../support/testClient';

export interface ContractContext {
  url: string;
  sentMail: MailMessage[];
  /** Not signed in. */
  visitor: ApiClient;
  walker: TestUser;
  organiser: TestUser;
}
