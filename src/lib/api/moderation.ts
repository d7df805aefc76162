import type { HttpClient } from './httpClient';

export function createModerationApi({ request }: HttpClient) {
  return {
    getModerationCounts: () => request('get', '/moderation/counts'),
    listPendingClubs: (cursor?: string) =>
      request('get', '/moderation/clubs', { query: { cursor } }),
    listOpenClaims: (cursor?: string) =>
      request('get', '/moderation/claims', { query: { cursor } }),
    listReportedItems: (cursor?: string) =>
      request('get', '/moderation/reports', { query: { cursor } }),
    listSuspendedUsers: (cursor?: string) =>
      request('get', '/moderation/users', { query: { cursor } }),
    approveClub: (id: string) =>
      request('post', '/moderation/clubs/{id}/approve', { path: { id } }),
    rejectClub: (id: string, reason: string) =>
      request('post', '/moderation/clubs/{id}/reject', { path: { id }, body: { reason } }),
    closeClub: (id: string) => request('post', '/moderation/clubs/{id}/close', { path: { id } }),
    reopenClub: (id: string) => request('post', '/moderation/clubs/{id}/reopen', { path: { id } }),
    approveClaim: (id: string) =>
      request('post', '/moderation/claims/{id}/approve', { path: { id } }),
    rejectClaim: (id: string, reason: string) =>
      request('post', '/moderation/claims/{id}/reject', { path: { id }, body: { reason } }),
    upholdReport: (id: string) =>
      request('post', '/moderation/reports/{id}/approve', { path: { id } }),
    dismissReport: (id: string) =>
      request('post', '/moderation/reports/{id}/reject', { path: { id } }),
    suspendUser: (id: string, reason: string) =>
      request('post', '/moderation/users/{id}/suspend', { path: { id }, body: { reason } }),
    reinstateUser: (id: string) =>
      request('post', '/moderation/users/{id}/reinstate', { path: { id } }),
    listClubManagers: (clubId: string) =>
      request('get', '/moderation/clubs/{id}/managers', { path: { id: clubId } }),
    removeClubManager: (clubId: string, userId: string) =>
      request('delete', '/moderation/clubs/{id}/managers/{userId}', {
        path: { id: clubId, userId },
      }),
  };
}
