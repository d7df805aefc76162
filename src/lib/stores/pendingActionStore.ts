import type { ClubEvent, ClubSummary, Coordinates, ReportTargetType } from '@/lib/api/schema';

import { createPersistedStore } from './createPersistedStore';

export interface ReportTarget {
  targetType: ReportTargetType;
  targetId: string;
  /** The name of the reported club or user, or of the author of the rating or photo. */
  name: string;
}

/** Something that only a member can do. It is plain data, so that it survives a cold start. */
export type MemberAction =
  | { type: 'rate' | 'addPhoto' | 'recommend' | 'claim'; club: ClubSummary }
  | { type: 'favourite' | 'follow'; club: ClubSummary; isActive: boolean }
  | { type: 'remind'; club: ClubSummary; event: ClubEvent }
  | { type: 'addClub'; name?: string; position?: Coordinates }
  | { type: 'report'; target: ReportTarget };

interface PendingActionState {
  pending: { action: MemberAction; requestedAt: number } | null;
}

/** What a guest was doing when they were sent to Sign-in. */
export const usePendingActionStore = createPersistedStore<PendingActionState>('pendingAction', {
  pending: null,
});
