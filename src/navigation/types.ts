import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type {
  Club,
  ClubEvent,
  ClubPin,
  ClubSummary,
  Coordinates,
  EventKind,
} from '@/lib/api/schema';
import type { ClubRelation } from '@/lib/hooks/clubs/useClubRelation';
import type { SubmissionKind } from '@/lib/hooks/clubs/useSubmissions';
import type { ReportTarget } from '@/lib/stores/pendingActionStore';
import type { ClubPosition } from '@/lib/utils/clubForm';

export type TabRoutes = {
  Map: undefined;
  Search: { shouldFocus: boolean } | undefined;
  Recommended: undefined;
  Feed: undefined;
  Profile: undefined;
};

type AuthRoutes = {
  SignIn: undefined;
  SignInCode: { email: string };
  /** A link is outside input, so its token can be missing. */
  SignInLink: { token?: string } | undefined;
  PasswordSignIn: { email: string };
  /** Sign-up, forgotten password and a member's change of password are one flow. */
  SetPassword: { purpose: 'create' | 'reset' | 'change'; email?: string };
  DisplayName: undefined;
};

type ClubRoutes = {
  /** `pin` supplies the name, the rating and Navigate for a club that no cached list holds. */
  ClubDetail: { clubId: string; pin?: ClubPin };
  ClubEvents: { clubId: string };
  Rate: { clubId: string };
  AddPhoto: { clubId: string };
  /** Pages through the club's photos, or without `clubId` through the user's own. */
  PhotoViewer: { photoId: string; clubId?: string };
  Report: ReportTarget;
};

type ProfileRoutes = {
  RelatedClubs: { relation: ClubRelation };
  OwnRatings: undefined;
  OwnPhotos: undefined;
  PointHistory: undefined;
  PointRules: undefined;
  Badges: undefined;
  NightMap: undefined;
  Settings: undefined;
  BlockedUsers: undefined;
  About: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
};

type CatalogueRoutes = {
  /** `position` is where the user was looking, not the club's. */
  AddClub: { name?: string; position?: Coordinates; placedPin?: Coordinates } | undefined;
  EditClub: { clubId: string; placedPin?: Coordinates };
  /** Returns to the screen `formRouteName`, and sets its `placedPin`. */
  PlacePin: { formRouteName: string; start?: ClubPosition };
  FindClubToClaim: undefined;
  ClaimClub: { clubId: string };
  SubmissionSent: { kind: SubmissionKind; club: ClubSummary };
  Submissions: { kind: SubmissionKind } | undefined;
  ManagerConsole: undefined;
  ManagedClub: { clubId: string };
  /** Edits `event`, or without it creates one. */
  EventForm: { club: Club; kind: EventKind; event?: ClubEvent };
  ModerationQueue: undefined;
  RejectSubmission: { kind: SubmissionKind; id: string; name: string };
  ModerateClub: { clubId: string };
  SuspendUser: { userId: string; displayName: string };
  SuspendedUsers: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AuthRoutes &
  CatalogueRoutes &
  ClubRoutes &
  ProfileRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  // Types `useNavigation` everywhere, as React Navigation documents.
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
