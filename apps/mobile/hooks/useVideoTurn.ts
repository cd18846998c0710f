import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useId } from 'react';
import { createStore, useStore } from 'zustand';
import { useService } from './useServices';

const createStage = () => createStore<{ playing?: string }>(() => ({}));

/** Only one video plays at a time. Its turn ends when another starts, or its screen is left. */
export function useVideoTurn(autoPlay = false) {
  const id = useId();
  const stage = useService(createStage);
  const navigation = use(NavigationContext);
  const playing = useStore(stage, (state) => state.playing === id);
  const play = useCallback(() => stage.setState({ playing: id }), [stage, id]);
  const stop = useCallback(() => {
    if (stage.getState().playing === id) stage.setState({ playing: undefined });
  }, [stage, id]);

  useEffect(() => navigation?.addListener('blur', stop), [navigation, stop]);
  useEffect(() => {
    if (autoPlay) play();
    return stop;
  }, [autoPlay, play, stop]);

  return { playing, play, stop };
}
