import { Platform, Share } from 'react-native';

/** Opens the system's share sheet. Android takes only text, so there the link joins the message. */
export async function shareText({ text, url }: { text: string; url?: string }) {
  await Share.share(Platform.OS === 'ios' || !url ? { message: text, url } : { message: `${text}\n${url}` });
}
