import { useNavigation } from '@react-navigation/native';

import { useSession } from '@/contexts/SessionContext';
import { useSetClubRelation } from '@/lib/hooks/clubs/useClubRelation';
import { useRecommendClub } from '@/lib/hooks/clubs/useRecommendClub';
import { useUnfollowClub } from '@/lib/hooks/clubs/useUnfollowClub';
import { useEnableReminder } from '@/lib/hooks/events/useEnableReminder';
import { checkOnline } from '@/lib/hooks/useWrite';
import { usePendingActionStore, type MemberAction } from '@/lib/stores/pendingActionStore';

/** A sign-in much later than the tap should not act on it. */
const PENDING_ACTION_LIFETIME_MS = 60 * 60_000;

export function useMemberActions() {
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const { mutate: setFavourite } = useSetClubRelation('favourites');
  const { mutate: setFollow } = useSetClubRelation('follows');
  const { mutate: recommendClub } = useRecommendClub();
  const unfollowClub = useUnfollowClub();
  const enableReminder = useEnableReminder();

  function runAction(action: MemberAction) {
    switch (action.type) {
      case 'favourite':
        return setFavourite({ clubId: action.club.id, isActive: action.isActive });
      case 'follow':
        return action.isActive
          ? setFollow({ clubId: action.club.id, isActive: true })
          : unfollowClub(action.club);
      case 'recommend':
        return recommendClub(action.club);
      case 'remind':
        return enableReminder(action.event, action.club);
      case 'rate':
        return navigation.navigate('Rate', { clubId: action.club.id });
      case 'addPhoto':
        return navigation.navigate('AddPhoto', { clubId: action.club.id });
      case 'claim':
        return navigation.navigate('ClaimClub', { clubId: action.club.id });
      case 'addClub':
        return navigation.navigate('AddClub', { name: action.name, position: action.position });
      case 'report':
        return navigation.navigate('Report', action.target);
    }
  }

  /** Opens Sign-in. `action` runs afterwards. */
  function openSignIn(action?: MemberAction) {
    usePendingActionStore.setState({
      pending: action ? { action, requestedAt: Date.now() } : null,
    });
    navigation.navigate('SignIn');
  }

  /** Runs `action` for a member, and after Sign-in for a guest. */
  function performAction(action: MemberAction) {
    if (!checkOnline()) {
      return;
    }
    if (isSignedIn) {
      runAction(action);
    } else {
      openSignIn(action);
    }
  }

  /** Call it once the sign-in screens have closed. */
  function resumePendingAction() {
    const { pending } = usePendingActionStore.getState();
    usePendingActionStore.setState({ pending: null });
    if (pending && Date.now() - pending.requestedAt < PENDING_ACTION_LIFETIME_MS) {
      runAction(pending.action);
    }
  }

  return { performAction, openSignIn, resumePendingAction };
}
