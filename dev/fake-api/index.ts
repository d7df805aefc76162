import type { Api } from '@/lib/api';
import { createConnection } from '@/lib/api/connection';
import { createOfflineError } from '@/lib/api/errors';
import type { LiveUpdate } from '@/lib/api/schema';

import { createFakeAuth } from './auth';
import { createFakeBlocks } from './blocks';
import { createFakeClaims } from './claims';
import { createFakeClubs } from './clubs';
import { FakeContext, type FakeResource } from './context';
import type { FakeDatabase } from './database';
import { createFakeEvents } from './events';
import { createFakeGeo } from './geo';
import { createFakeModeration } from './moderation';
import { createFakePhotos } from './photos';
import { createFakePoints } from './points';
import { createFakeRatings } from './ratings';
import { createFakeRelation } from './relations';
import { createFakeReports } from './reports';
import { createFakeUsers } from './users';

/** The fields of stored rows that no response of the contract has. */
const PRIVATE_FIELDS = [
  'password',
  'isSuspended',
  'blockedUserIds',
  'createdBy',
  'idempotencyKey',
  'userId',
  'sourceId',
  'reporterId',
  'weekIndex',
];

function omitPrivateField(name: string, value: unknown) {
  return PRIVATE_FIELDS.includes(name) ? undefined : value;
}

/** Returns one client of `database`. Several clients can share it, each with its own session. */
export function createFakeApi(database: FakeDatabase): Api {
  const connection = createConnection('https://api.example.com');
  const context = new FakeContext(database, connection);

  async function respond<Result>(handle: () => Result): Promise<Result> {
    if (!database.isReachable) {
      connection.emit('unreachable');
      throw createOfflineError();
    }
    const result = handle();
    // As over HTTP, the caller gets a copy without undefined fields.
    return result && JSON.parse(JSON.stringify(result, omitPrivateField));
  }

  function exposeResource<Name extends keyof Api>(
    resource: FakeResource<Name>,
    checkAccess?: () => void,
  ) {
    const handlers = Object.entries(
      resource as Record<string, (...parameters: unknown[]) => unknown>,
    );
    return Object.fromEntries(
      handlers.map(([name, handle]) => [
        name,
        (...parameters: unknown[]) =>
          respond(() => {
            checkAccess?.();
            return handle(...parameters);
          }),
      ]),
    ) as Api[Name];
  }

  return {
    connection,
    checkHealth: () => respond(() => undefined),
    openLiveSocket: ({ onUpdate }) => {
      let subscribedIds: string[] = [];
      const listener = (update: LiveUpdate) =>
        subscribedIds.includes(update.clubId) && onUpdate(update);
      database.liveListeners.add(listener);
      return {
        setClubIds: (clubIds) => (subscribedIds = clubIds),
        close: () => database.liveListeners.delete(listener),
      };
    },
    auth: exposeResource<'auth'>(createFakeAuth(context)),
    blocks: exposeResource<'blocks'>(createFakeBlocks(context)),
    claims: exposeResource<'claims'>(createFakeClaims(context)),
    clubs: exposeResource<'clubs'>(createFakeClubs(context)),
    events: exposeResource<'events'>(createFakeEvents(context)),
    favourites: exposeResource<'favourites'>(
      createFakeRelation(context, 'favouriteClubIds', 'favCount'),
    ),
    follows: exposeResource<'follows'>(
      createFakeRelation(context, 'followedClubIds', 'followerCount'),
    ),
    geo: exposeResource<'geo'>(createFakeGeo(context)),
    moderation: exposeResource<'moderation'>(createFakeModeration(context), () =>
      context.requireModerator(),
    ),
    photos: exposeResource<'photos'>(createFakePhotos(context)),
    points: exposeResource<'points'>(createFakePoints(context)),
    ratings: exposeResource<'ratings'>(createFakeRatings(context)),
    reports: exposeResource<'reports'>(createFakeReports(context)),
    users: exposeResource<'users'>(createFakeUsers(context)),
  };
}
