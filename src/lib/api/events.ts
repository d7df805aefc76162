import type { HttpClient } from './httpClient';
import type { EventInput, NewEventsInput } from './schema';
import type { QueryOf } from './types';

export function createEventsApi({ request }: HttpClient) {
  return {
    listFeed: (query: QueryOf<'listFeed'>) => request('get', '/feed', { query }),
    listClubEvents: (clubId: string, query: QueryOf<'listClubEvents'>) =>
      request('get', '/clubs/{id}/events', { path: { id: clubId }, query }),
    createEvents: (clubId: string, body: NewEventsInput) =>
      request('post', '/clubs/{id}/events', { path: { id: clubId }, body }),
    updateEvent: (id: string, body: EventInput, query?: QueryOf<'updateEvent'>) =>
      request('put', '/events/{id}', { path: { id }, query, body }),
    deleteEvent: (id: string, query?: QueryOf<'deleteEvent'>) =>
      request('delete', '/events/{id}', { path: { id }, query }),
  };
}
