import { MEDIA_LIMITS } from '@horse-marketplace/domain/limits';
import * as Picker from 'expo-image-picker';
import { Linking } from 'react-native';
import { confirm } from '@/services/confirm';
import type { PickedFile, PickRequest } from './pickedFile';

async function offerSettings(camera = false) {
  const agreed = await confirm({
    title: camera ? 'Allow the camera' : 'Allow access to your photos',
    message: camera
      ? 'The camera is used only to take the photos and videos that you add. You can allow it in Settings.'
      : 'Only the photos and videos that you choose are uploaded. You can allow access in Settings.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (agreed) await Linking.openSettings();
}

/** Resolves to no files if the person cancels or refuses access. */
export async function pickFiles({ kind, camera, most }: PickRequest): Promise<PickedFile[]> {
  const ask = camera ? Picker.requestCameraPermissionsAsync : Picker.requestMediaLibraryPermissionsAsync;
  if (!(await ask()).granted) {
    await offerSettings(camera);
    return [];
  }

  const mediaTypes = kind === 'photo' ? 'images' : 'videos';
  const { assets } = await (camera
    ? Picker.launchCameraAsync({ mediaTypes, videoMaxDuration: MEDIA_LIMITS.video.seconds })
    : Picker.launchImageLibraryAsync({
        mediaTypes,
        allowsMultipleSelection: most > 1,
        selectionLimit: most,
        orderedSelection: true,
        // Without this, picking a video that an iPhone has moved to iCloud fails.
        shouldDownloadFromNetwork: true,
      }));
  return (assets ?? []).map(({ uri, fileSize, duration }) => ({
    kind,
    uri,
    bytes: fileSize,
    seconds: (duration ?? 0) / 1000,
  }));
}
