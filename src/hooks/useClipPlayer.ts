import { useEffect, useMemo } from 'react';

import { createClipPlayer, type ClipPlayer } from '@/services/clip-player';

import { useServices } from './useServices';

/** A player that falls silent when its component unmounts. */
export function useClipPlayer(): ClipPlayer {
  const services = useServices();
  const player = useMemo(() => createClipPlayer(services), [services]);
  useEffect(() => player.stop, [player]);
  return player;
}
