import type { HorseCard } from '@horse-marketplace/domain/schemas/listings';
import { createStable } from '@/services/stable/createStable';
import { useRequireAccount } from './useRequireAccount';
import { useService } from './useServices';
import { useStable } from './useStable';

export function useHeart(horse: HorseCard) {
  const stable = useService(createStable);
  const requireAccount = useRequireAccount();
  const saved = useStable(({ byId }) => horse.id in byId);

  function toggle() {
    if (saved) stable.remove(horse.id);
    // What resumes after sign-in is a save, since that account may hold the horse already.
    else requireAccount(() => stable.save(horse), 'Sign in to save this horse.');
  }

  return { saved, toggle };
}
