import type { Coordinates } from '@/lib/api/schema';

export type CatalogueRoutes = {
  AddClub: { name?: string; position?: Coordinates } | undefined;
  EditClub: { clubId: string };
  FindClubToClaim: undefined;
  ClaimClub: { clubId: string };
  Submissions: undefined;
  ManagerConsole: undefined;
  ManagedClub: { clubId: string };
  ModerationQueue: undefined;
  ModerateClub: { clubId: string };
  SuspendUser: { userId: string; displayName: string };
};

export function renderCatalogueScreens() {
  return null;
}
