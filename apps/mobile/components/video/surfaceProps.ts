import type { Ref } from 'react';

export interface SurfaceHandle {
  enterFullscreen(): void;
}

/** A surface fills its parent and plays from the moment it is mounted. */
export interface SurfaceProps {
  url: string;
  label: string;
  /** The system's own controls, which need room. */
  controls: boolean;
  onEnd?: () => void;
  onFail: () => void;
  /** Says whether the picture is held up for want of data. */
  onWaiting: (waiting: boolean) => void;
  ref?: Ref<SurfaceHandle>;
}
