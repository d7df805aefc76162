import { createContext, use, useState, type ReactNode } from 'react';

import { useMapStore, type NamedPosition } from '@/lib/stores/mapStore';
import { mergeFilters, type Filters } from '@/lib/utils/filters';

import { useSession } from './SessionContext';

interface Discovery {
  filters: Filters;
  setFilters: (filters: Filters) => void;
  /** A new object for each choice, also when the same city is chosen again. */
  chosenCity: NamedPosition | null;
  chooseCity: (city: NamedPosition) => void;
}

const DiscoveryContext = createContext<Discovery | null>(null);

/** The choices that Map and Search share. They last for one launch. */
export function DiscoveryProvider({ children }: { children: ReactNode }) {
  const { isSignedIn } = useSession();
  const [storedFilters, setFilters] = useState<Filters>({});
  const [chosenCity, setChosenCity] = useState<NamedPosition | null>(null);
  const filters = isSignedIn
    ? storedFilters
    : mergeFilters(storedFilters, { favouritesOnly: false });

  function chooseCity({ name, lat, lng }: NamedPosition) {
    setChosenCity({ name, lat, lng });
    useMapStore.setState({ lastCity: { name, lat, lng } });
  }

  return (
    <DiscoveryContext value={{ filters, setFilters, chosenCity, chooseCity }}>
      {children}
    </DiscoveryContext>
  );
}

export function useDiscovery(): Discovery {
  const discovery = use(DiscoveryContext);
  if (!discovery) {
    throw new Error('useDiscovery was called outside DiscoveryProvider');
  }
  return discovery;
}
