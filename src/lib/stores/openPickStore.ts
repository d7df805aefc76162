import { createPersistedStore } from './createPersistedStore';

/** The input of the form that opened the image picker: Add photo or Edit profile. */
export type PickForm = { clubId: string; caption: string } | { displayName: string };

type OpenPick = PickForm & {
  /** The picker's result, set at the launch after an interruption. */
  recoveredUri?: string;
};

/** Android can destroy the activity behind the picker, so the form is stored while it is open. */
export const openPickStore = createPersistedStore<{ pick: OpenPick | null }>(
  'openPick',
  { pick: null },
  'account',
);

export function findInterruptedClubPick(clubId: string) {
  const { pick } = openPickStore.getState();
  return pick && 'clubId' in pick && pick.clubId === clubId ? pick : undefined;
}

export function findInterruptedProfilePick() {
  const { pick } = openPickStore.getState();
  return pick && 'displayName' in pick ? pick : undefined;
}
