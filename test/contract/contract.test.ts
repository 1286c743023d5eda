import { connectApi } from '@glimmerlane/dev/server/connectApi';
import { afterAll, describe } from 'vitest';
import { startMemoryServer } from '../memoryServer/startMemoryServer';
import { createFakeSpeech } from '../support/fakeSpeech';
import { registerUser } from '../support/testClient';
import { startTestServer } from '../support/testServer';
import { describeAccounts } from './suites/accounts';
import { describeClaims } from './suites/claims';
import { describeDrafts } from './suites/drafts';
import { describeFavourites } from './suites/favourites';
import { describePhotos } from './suites/photos';
import { describePublishing } from './suites/publishing';
import { describeTrails } from './suites/trails';
import { describeVotes } from './suites/votes';

const servers = {
  'the Express server': await startTestServer({ speech: createFakeSpeech() }),
  'the in-memory server': await startMemoryServer(),
};

for (const [name, { url, sentMail, close }] of Object.entries(servers)) {
  const context = {
    url,
    sentMail,
    visitor: connectApi(url),
    walker: await registerUser(url),
    organiser: await registerUser(url),
  };

  describe(name, () => {
    afterAll(close);
    describe('accounts', () => describeAccounts(context));
    describe('drafts', () => describeDrafts(context));
    describe('publishing', () => describePublishing(context));
    describe('published trails', () => describeTrails(context));
    describe('photos', () => describePhotos(context));
    describe('favourites', () => describeFavourites(context));
    describe('votes', () => describeVotes(context));
    describe('claims', () => describeClaims(context));
  });
}
