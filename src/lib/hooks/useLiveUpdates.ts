import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { createStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { LiveUpdate } from '@/lib/api/schema';
import { invalidateKeys } from '@/lib/query/invalidateKeys';
import { clubKeys, eventKeys, photoKeys, ratingKeys } from '@/lib/query/keys';

import { useIsInForeground, useIsOnline } from './useConnectivity';

/** The limit of `LiveSubscription.clubIds`. */
const MAX_SUBSCRIBED_CLUBS = 500;
const LIVE_KEYS = [clubKeys.details, eventKeys.all, ratingKeys.all, photoKeys.all];

/** The club ids that each mounted `useLiveClubs` asks for. */
const subscriptionStore = createStore<Record<string, string[]>>(() => ({}));

function listSubscribedClubIds(): string[] {
  const newestFirst = Object.values(subscriptionStore.getState()).reverse().flat();
  return [...new Set(newestFirst)].slice(0, MAX_SUBSCRIBED_CLUBS);
}

function listOutdatedKeys({ topic, clubId }: LiveUpdate): QueryKey[] {
  const listKeys = {
    club: [],
    ratings: [ratingKeys.ofClub(clubId)],
    photos: [photoKeys.ofClub(clubId)],
    events: [eventKeys.ofClub(clubId), eventKeys.feeds],
  };
  return [clubKeys.detail(clubId), ...(listKeys[topic] ?? [])];
}

/** Keeps the queries of these clubs current while the caller is mounted. */
export function useLiveClubs(clubIds: string[]): void {
  const subscriberId = useId();
  const joinedIds = clubIds.join();

  useEffect(() => {
    subscriptionStore.setState({ [subscriberId]: joinedIds.split(',').filter(Boolean) });
    return () => {
      const { [subscriberId]: _removed, ...others } = subscriptionStore.getState();
      subscriptionStore.setState(others, true);
    };
  }, [subscriberId, joinedIds]);
}

/** Holds the app's one socket open while it is online and in the foreground. */
export function useLiveSocket(): void {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isOnline || !isInForeground) {
      return;
    }
    const socket = api.openLiveSocket({
      onUpdate: (update) => void invalidateKeys(queryClient, listOutdatedKeys(update)),
      onReconnect: () => void invalidateKeys(queryClient, LIVE_KEYS),
    });
    const sendSubscription = () => socket.setClubIds(listSubscribedClubIds());
    const unsubscribe = subscriptionStore.subscribe(sendSubscription);
    sendSubscription();

    return () => {
      unsubscribe();
      socket.close();
      // Updates are missed from now on. Stale queries refetch on the next focus or reconnect.
      void invalidateKeys(queryClient, LIVE_KEYS, 'none');
    };
  }, [api, queryClient, isOnline, isInForeground]);
}
