import { useMemo, useState } from 'react';

import type { ClubPin } from '@/lib/api/schema';
import { useStableCallback } from '@/lib/hooks/useStableCallback';
import { createPinIndex, expandCluster } from '@/lib/map/clustering';
import { framePoints, type MapFrame } from '@/lib/map/geometry';
import type { MapRegion } from '@/lib/services/mapTypes';

const MIN_CLUSTER_FRAME_WIDTH_KM = 0.08;

/** `openCluster` zooms in on a cluster, or sets `sharedAddressPins` if no zoom level separates it. */
export function usePinClusters(
  pins: ClubPin[] | undefined,
  frame: MapFrame,
  moveCamera: (region: MapRegion) => void,
) {
  const [sharedAddressPins, setSharedAddressPins] = useState<ClubPin[] | null>(null);
  const index = useMemo(() => createPinIndex(pins ?? []), [pins]);

  const openCluster = useStableCallback((clusterId: number) => {
    const cluster = expandCluster(index, clusterId);
    if (cluster.sharesAddress) {
      setSharedAddressPins(cluster.pins);
    } else {
      moveCamera(framePoints(cluster.pins, frame, MIN_CLUSTER_FRAME_WIDTH_KM));
    }
  });

  return {
    index,
    openCluster,
    sharedAddressPins,
    closeSharedAddress: () => setSharedAddressPins(null),
  };
}
