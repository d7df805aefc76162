import type { Api } from '@/lib/api';
import type { Connection } from '@/lib/api/connection';
import { ApiError } from '@/lib/api/errors';
import type { PublicUser } from '@/lib/api/schema';

import type { FakeDatabase, StoredClub, StoredUser } from './database';

/** A resource of `Api` whose functions return at once. `createFakeApi` makes them asynchronous. */
export type FakeResource<Name extends keyof Api> = {
  [Key in keyof Api[Name]]: Api[Name][Key] extends (
    ...parameters: infer Parameters
  ) => Promise<infer Result>
    ? (...parameters: Parameters) => Result
    : never;
};

/** The database as the caller of one connection sees it. */
export class FakeContext {
  readonly database: FakeDatabase;
  private readonly connection: Connection;

  constructor(database: FakeDatabase, connection: Connection) {
    this.database = database;
    this.connection = connection;
  }

  getToken(): string {
    return this.connection.getToken() ?? '';
  }

  findUser(token = this.getToken()): StoredUser | undefined {
    const userId = this.database.userIdsByToken.get(token);
    return this.database.users.find((user) => user.id === userId && !user.isSuspended);
  }

  requireUser(token = this.getToken()): StoredUser {
    const user = this.findUser(token);
    if (!user) {
      if (token === this.connection.getToken()) {
        this.connection.emit('sessionRejected');
      }
      throw new ApiError('unauthenticated', 'Sign in to continue.');
    }
    return user;
  }

  requireModerator(): void {
    if (this.requireUser().role !== 'moderator') {
      throw new ApiError('forbidden', 'Only moderators can do that.');
    }
  }

  requireManager(clubId: string): void {
    if (!this.requireUser().managedClubIds.includes(clubId)) {
      throw new ApiError('forbidden', 'Only the club’s managers can do that.');
    }
  }

  requireClub(clubId: string): StoredClub {
    const user = this.findUser();
    const isVisible = (club: StoredClub) =>
      ['approved', 'closed'].includes(club.status) ||
      (user !== undefined && (user.role === 'moderator' || user.id === club.createdBy));
    return requireItem(this.database.clubs.filter(isVisible), clubId);
  }

  isOwnRatingRemoved(clubId: string): boolean {
    const userId = this.findUser()?.id;
    return this.database.ratingRemovals.some(
      (removal) => removal.clubId === clubId && removal.userId === userId,
    );
  }

  /** Returns the ratings or photos of a club that the caller can see. */
  listVisible<Item extends { clubId: string; author: PublicUser; hidden: boolean }>(
    items: Item[],
    clubId: string,
  ): Item[] {
    const user = this.findUser();
    return items
      .filter((item) => item.clubId === clubId && !user?.blockedUserIds.includes(item.author.id))
      .filter((item) => !item.hidden || item.author.id === user?.id || user?.role === 'moderator');
  }

  /** Returns the caller's ratings or photos, each with its club. */
  listOwn<Item extends { clubId: string; author: PublicUser }>(items: Item[]) {
    const userId = this.requireUser().id;
    return items
      .filter((item) => item.author.id === userId)
      .map((item) => ({ ...item, club: this.requireClub(item.clubId) }));
  }
}

export function requireItem<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) {
    throw new ApiError('not_found', 'We couldn’t find that.');
  }
  return item;
}

export function createInvalidFieldError(field: string, message: string): ApiError {
  return new ApiError('invalid', message, { [field]: message });
}
