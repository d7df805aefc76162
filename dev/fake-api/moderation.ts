import { ApiError } from '@/lib/api/errors';
import type { Report, ReportedItem, ReportStatus } from '@/lib/api/schema';

import { listDuplicates } from './clubs';
import { requireItem, type FakeContext, type FakeResource } from './context';
import type { FakeDatabase } from './database';
import { removeRating, toPublicUser } from './factories';

export function createFakeModeration({ database }: FakeContext): FakeResource<'moderation'> {
  const listPendingClubs = () => database.clubs.filter((club) => club.status === 'pending');
  const listOpenClaims = () => database.claims.filter((claim) => claim.status === 'open');
  const listManagers = (clubId: string) =>
    database.users.filter((user) => user.managedClubIds.includes(clubId)).map(toPublicUser);

  function decideReports(reportId: string, status: ReportStatus) {
    const { targetType, targetId } = changeStatus(database.reports, reportId, 'open', { status });
    listOpenReports(database, targetId).forEach((report) => Object.assign(report, { status }));
    const content = [...database.ratings, ...database.photos].find((item) => item.id === targetId);
    Object.assign(content ?? {}, { hidden: status === 'upheld' });
    if (targetType === 'rating' && status === 'upheld') {
      removeRating(database, requireItem(database.ratings, targetId));
    }
  }

  return {
    getModerationCounts: () => ({
      clubs: listPendingClubs().length,
      claims: listOpenClaims().length,
      reports: listReportedItems(database).length,
    }),
    listPendingClubs: () => ({
      items: listPendingClubs().map((club) => ({
        ...club,
        creator: database.users.map(toPublicUser).find((user) => user.id === club.createdBy),
        duplicates: listDuplicates(database.clubs, club),
      })),
    }),
    listOpenClaims: () => ({
      items: listOpenClaims().map((claim) => ({ ...claim, managers: listManagers(claim.club.id) })),
    }),
    listReportedItems: () => ({ items: listReportedItems(database) }),
    listSuspendedUsers: () => ({
      items: database.users.filter((user) => user.isSuspended).map(toPublicUser),
    }),
    listClubManagers: (clubId) => ({ items: listManagers(clubId) }),
    approveClub: (id) => void changeStatus(database.clubs, id, 'pending', { status: 'approved' }),
    rejectClub: (id, rejectionReason) =>
      void changeStatus(database.clubs, id, 'pending', { status: 'rejected', rejectionReason }),
    closeClub: (id) => void changeStatus(database.clubs, id, 'approved', { status: 'closed' }),
    reopenClub: (id) => void changeStatus(database.clubs, id, 'closed', { status: 'approved' }),
    approveClaim(id) {
      const claim = changeStatus(database.claims, id, 'open', { status: 'approved' });
      const user = requireItem(database.users, claim.claimant.id);
      user.managedClubIds.push(claim.club.id);
      user.role = user.role === 'member' ? 'manager' : user.role;
    },
    rejectClaim: (id, rejectionReason) =>
      void changeStatus(database.claims, id, 'open', { status: 'rejected', rejectionReason }),
    upholdReport: (id) => decideReports(id, 'upheld'),
    dismissReport: (id) => decideReports(id, 'dismissed'),
    suspendUser(id) {
      requireItem(database.users, id).isSuspended = true;
    },
    reinstateUser(id) {
      requireItem(database.users, id).isSuspended = false;
    },
    removeClubManager(clubId, userId) {
      const user = requireItem(database.users, userId);
      user.managedClubIds = user.managedClubIds.filter((id) => id !== clubId);
    },
  };
}

function changeStatus<Item extends { id: string; status: string }>(
  items: Item[],
  id: string,
  expectedStatus: Item['status'],
  changes: Partial<NoInfer<Item>>,
): Item {
  const item = requireItem(items, id);
  if (item.status !== expectedStatus) {
    throw new ApiError('conflict', 'This has already been decided.');
  }
  return Object.assign(item, changes);
}

function listOpenReports(database: FakeDatabase, targetId: string): Report[] {
  return database.reports.filter(
    (report) => report.status === 'open' && report.targetId === targetId,
  );
}

function listReportedItems(database: FakeDatabase): ReportedItem[] {
  const oldestReports = database.reports.filter(
    (report) => listOpenReports(database, report.targetId)[0] === report,
  );

  return oldestReports.map(({ id, targetType, targetId, createdAt }) => {
    const reasons = listOpenReports(database, targetId).map((report) => report.reason);
    const rating = database.ratings.find((item) => item.id === targetId);
    const photo = database.photos.find((item) => item.id === targetId);
    const content = rating ?? photo;
    const user = database.users.find((item) => item.id === (content?.author.id ?? targetId));
    return {
      id,
      targetType,
      targetId,
      hidden: content?.hidden ?? false,
      reportCount: reasons.length,
      reasons: [...new Set(reasons)].map((reason) => ({
        reason,
        reportCount: reasons.filter((other) => other === reason).length,
      })),
      firstReportedAt: createdAt,
      rating,
      photo,
      club: database.clubs.find((club) => club.id === (content?.clubId ?? targetId)),
      user: user && toPublicUser(user),
      isUserSuspended: user?.isSuspended,
    };
  });
}
