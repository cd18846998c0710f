import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { createStable } from '@/services/stable/createStable';
import { useService } from './useServices';

/** Reads the Stable again whenever this screen comes into view, for what sellers and other devices have changed. */
export function useRefreshOnReturn() {
  const { refresh } = useService(createStable);
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
}
