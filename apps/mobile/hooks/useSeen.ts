import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createSeenHorses } from '@/services/search/browsingMemory';
import { useService } from './useServices';

/** Whether this horse's profile has been opened on this device. */
export const useSeen = (id: string) =>
  useStore(useService(createSeenHorses).store, ({ entries }) => entries.includes(id));

export function useMarkSeen(id: string) {
  const seen = useService(createSeenHorses);
  useEffect(() => seen.add(id), [seen, id]);
}
