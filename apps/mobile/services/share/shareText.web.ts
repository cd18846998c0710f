import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/services/toasts';

/** Opens the browser's share sheet, or copies where it has none. */
export async function shareText({ text, url }: { text: string; url?: string }) {
  try {
    await navigator.share({ text, url });
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return;
    const copied = await setStringAsync(url ?? text).catch(() => false);
    if (copied) showToast(url ? 'Link copied' : 'Copied, ready to paste');
    else showToast('This browser would not share or copy that', { tone: 'error' });
  }
}
