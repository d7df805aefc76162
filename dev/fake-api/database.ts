import type {
  Claim,
  Club,
  ClubEvent,
  Hotspot,
  LiveUpdate,
  Photo,
  PointEntry,
  Rating,
  Report,
  User,
} from '@/lib/api/schema';

export type StoredUser = User & {
  password?: string;
  isSuspended?: boolean;
  blockedUserIds: string[];
};
export type StoredEvent = ClubEvent & { weekIndex: number };
export type StoredClub = Club & { createdBy?: string; createdAt: string };

export const BERLIN = { lat: 52.52, lng: 13.405 };
export const IBIZA = { lat: 38.909, lng: 1.433 };

/** What a fake API stores. Tests fill it with the functions of factories.ts, and can read it. */
export class FakeDatabase {
  /** False makes every request fail as a timeout does. */
  isReachable = true;
  hotspots: Hotspot[] = [
    {
      id: 'berlin',
      city: 'Berlin',
      country: 'DE',
      countryName: 'Germany',
      ...BERLIN,
      sortOrder: 1,
      clubCount: 0,
    },
    {
      id: 'ibiza',
      city: 'Ibiza',
      country: 'ES',
      countryName: 'Spain',
      ...IBIZA,
      sortOrder: 2,
      clubCount: 0,
    },
  ];
  users: StoredUser[] = [];
  clubs: StoredClub[] = [];
  ratings: Rating[] = [];
  /** Outlives the rating, so that a repost is removed too. */
  ratingRemovals: { clubId: string; userId: string }[] = [];
  photos: (Photo & { idempotencyKey?: string })[] = [];
  events: StoredEvent[] = [];
  pointEntries: (PointEntry & { userId: string; sourceId?: string })[] = [];
  claims: Claim[] = [];
  reports: (Report & { reporterId: string })[] = [];
  /** The addresses that have an unused code or link. */
  mailedAddresses = new Set<string>();
  userIdsByToken = new Map<string, string>();
  liveListeners = new Set<(update: LiveUpdate) => void>();
  private lastId = 0;

  createId(): string {
    this.lastId += 1;
    return `00000000-0000-4000-8000-${String(this.lastId).padStart(12, '0')}`;
  }

  publish(update: LiveUpdate): void {
    this.liveListeners.forEach((listener) => listener(update));
  }
}
