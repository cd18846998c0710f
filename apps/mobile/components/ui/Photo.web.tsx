import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { thumbHashToDataURL } from 'thumbhash';
import { motion } from '@/constants/metrics';
import { useLessMotion } from '@/hooks/useLessMotion';
import { useReload } from '@/hooks/useReload';
import { themedStyles } from '@/hooks/useTheme';
import type { PhotoProps } from './photoProps';

/** A photo that comes sooner than this needs no preview, and drawing one takes longer than a whole row. */
const PREVIEW_AFTER_MS = 80;

const FILL = { position: 'absolute', width: '100%', height: '100%', zIndex: -1 } as const;

function Picture({ uri, thumbhash, alt = '', contentFit = 'cover', onError }: PhotoProps & { uri: string }) {
  const still = useLessMotion();
  const { attempt, fail } = useReload();
  const preview = useRef<HTMLDivElement>(null);
  const image = useRef<HTMLImageElement>(null);

  useEffect(() => {
    if (!thumbhash) return;
    const timer = setTimeout(() => {
      if (!preview.current || image.current?.naturalWidth) return;
      const bytes = Uint8Array.from(atob(thumbhash), (letter) => letter.charCodeAt(0));
      preview.current.style.background = `url(${thumbHashToDataURL(bytes)}) center / cover`;
    }, PREVIEW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [thumbhash]);

  return (
    <>
      {!!thumbhash && <div ref={preview} style={FILL} />}
      <img
        key={attempt}
        ref={image}
        src={uri}
        alt={alt}
        decoding="async"
        draggable={false}
        style={{ ...FILL, objectFit: contentFit, opacity: 0, transition: `opacity ${still ? 0 : motion.quick}ms` }}
        onLoad={({ currentTarget }) => (currentTarget.style.opacity = '1')}
        onError={() => {
          fail();
          onError?.();
        }}
      />
    </>
  );
}

/** expo-image measures each picture as it mounts, which makes a browser lay out the whole screen again. */
export function Photo({ uri, style, ...rest }: PhotoProps) {
  return <View style={[useStyles().frame, style]}>{!!uri && <Picture key={uri} uri={uri} {...rest} />}</View>;
}

const useStyles = themedStyles((colours) => ({ frame: { overflow: 'hidden', backgroundColor: colours.block } }));
