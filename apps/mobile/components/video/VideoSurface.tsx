import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { SurfaceProps } from './surfaceProps';

export function VideoSurface({ url, label, controls, onEnd, onFail, onWaiting, ref }: SurfaceProps) {
  const view = useRef<VideoView>(null);
  const [fullscreen, setFullscreen] = useState(false);
  const player = useVideoPlayer(url);
  useEffect(() => player.play(), [player]);
  useEventListener(player, 'statusChange', ({ status }) =>
    status === 'error' ? onFail() : onWaiting(status === 'loading'),
  );
  useEventListener(player, 'playToEnd', () => !fullscreen && onEnd?.());
  useImperativeHandle(ref, () => ({ enterFullscreen: () => void view.current?.enterFullscreen() }));
  return (
    <VideoView
      ref={view}
      player={player}
      aria-label={label}
      nativeControls={controls || fullscreen}
      fullscreenOptions={{ enable: true }}
      contentFit="contain"
      // Android's default surface ignores rounded corners and draws over sheets.
      surfaceType="textureView"
      onFullscreenEnter={() => setFullscreen(true)}
      onFullscreenExit={() => setFullscreen(false)}
      style={StyleSheet.absoluteFill}
    />
  );
}
