import { createAuthApi } from './auth';
import { createBlocksApi } from './blocks';
import { createClaimsApi } from './claims';
import { createClubsApi } from './clubs';
import { createConnection } from './connection';
import { createEventsApi } from './events';
import { createFavouritesApi } from './favourites';
import { createFollowsApi } from './follows';
import { createGeoApi } from './geo';
import { createHttpClient } from './httpClient';
import { openLiveSocket, type LiveListeners } from './liveSocket';
import { createModerationApi } from './moderation';
import { createPhotosApi } from './photos';
import { createPointsApi } from './points';
import { createRatingsApi } from './ratings';
import { createReportsApi } from './reports';
import { createUsersApi } from './users';

export type Api = ReturnType<typeof createApi>;

export function createApi(baseUrl: string) {
  const connection = createConnection(baseUrl);
  const http = createHttpClient(connection);

  return {
    connection,
    checkHealth: () => http.request('get', '/healthz'),
    openLiveSocket: (listeners: LiveListeners) => openLiveSocket(baseUrl, listeners),
    auth: createAuthApi(http),
    blocks: createBlocksApi(http),
    claims: createClaimsApi(http),
    clubs: createClubsApi(http),
    events: createEventsApi(http),
    favourites: createFavouritesApi(http),
    follows: createFollowsApi(http),
    geo: createGeoApi(http),
    moderation: createModerationApi(http),
    photos: createPhotosApi(http),
    points: createPointsApi(http),
    ratings: createRatingsApi(http),
    reports: createReportsApi(http),
    users: createUsersApi(http),
  };
}
