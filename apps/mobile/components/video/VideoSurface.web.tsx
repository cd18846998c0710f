import { useImperativeHandle, useRef } from 'react';
import type { SurfaceProps } from './surfaceProps';

/** Safari on an iPhone lets only a video fill the screen, by a method of its own. */
type Video = HTMLVideoElement & { webkitEnterFullscreen?: () => void };

/** The browser's own element: expo-video leaves the promise of a refused or interrupted `play()` unhandled. */
export function VideoSurface({ url, label, controls, onEnd, onFail, onWaiting, ref }: SurfaceProps) {
  const video = useRef<Video>(null);
  useImperativeHandle(ref, () => ({
    enterFullscreen() {
      if (document.fullscreenEnabled) void video.current?.requestFullscreen();
      else video.current?.webkitEnterFullscreen?.();
    },
  }));
  return (
    <video
      ref={video}
      src={url}
      aria-label={label}
      autoPlay
      playsInline
      controls={controls}
      onError={onFail}
      onLoadStart={() => onWaiting(true)}
      onWaiting={() => onWaiting(true)}
      onCanPlay={() => onWaiting(false)}
      onPlaying={() => onWaiting(false)}
      // A browser that knows the sound's format but not the picture's would play over a black box.
      onLoadedData={({ currentTarget }) => currentTarget.videoWidth === 0 && onFail()}
      onEnded={() => !document.fullscreenElement && onEnd?.()}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}
