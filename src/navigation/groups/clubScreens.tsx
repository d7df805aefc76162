import type { ClubPin } from '@/lib/api/schema';
import type { ReportTarget } from '@/lib/stores/pendingActionStore';

export type ClubRoutes = {
  /** `pin` supplies the name, the rating and Navigate for a club that no cached list holds. */
  ClubDetail: { clubId: string; pin?: ClubPin };
  ClubEvents: { clubId: string };
  Rate: { clubId: string };
  AddPhoto: { clubId: string };
  /** Pages through the club's photos, or without `clubId` through the user's own. */
  PhotoViewer: { photoId: string; clubId?: string };
  Report: ReportTarget;
};

export function renderClubScreens() {
  return null;
}
