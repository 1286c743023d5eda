import type { RegisterInput } from '@glimmerlane/core/model/account';

export type TestLogin = RegisterInput;

/** These accounts exist only in the development database and in test databases. */
export const TEST_LOGINS = {
  /** Owns the demo trails. */
  organiser: {
    displayName: 'Test Organiser',
    email: 'organiser@glimmerlane.test',
    password: 'tinsel-and-ladders',
  },
  walker: {
    displayName: 'Test Walker',
    email: 'walker@glimmerlane.test',
    password: 'mittens-and-cocoa',
  },
  secondWalker: {
    displayName: 'Second Test Walker',
    email: 'second-walker@glimmerlane.test',
    password: 'wellies-and-torches',
  },
} satisfies Record<string, TestLogin>;
