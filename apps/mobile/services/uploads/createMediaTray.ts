import { MEDIA_LIMITS } from '@horse-marketplace/domain/limits';
import type { MediaItem, MediaKind } from '@horse-marketplace/domain/schemas/media';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { hasStatus, isFinalRefusal, messageOf } from '@/services/api/ApiError';
import type { Services } from '@/services/createServices';
import { createListingWrites } from '@/services/listings/listingQueries';
import { createUploadQueue } from './createUploadQueue';
import { faultOf, type PickedFile } from './pickedFile';
import { prepareFile, uploadFile } from './uploadFile';

export interface TrayItem {
  /** Chosen here and kept across retries, so that the server never stores a file twice. */
  id: string;
  kind: MediaKind;
  previewUri?: string;
  thumbhash?: string | null;
  state: 'sending' | 'failed' | 'stored';
  progress?: number;
}

/** What one tray hands to the next when a sign-in ends between them. */
interface UnsavedMedia {
  files: [id: string, file: PickedFile][];
  order: string[];
  reordered: boolean;
}

export type MediaTray = ReturnType<typeof createMediaTray>;

const storedItem = ({ id, kind, thumbUrl, thumbhash }: MediaItem): TrayItem => ({
  id,
  kind,
  previewUri: thumbUrl,
  thumbhash,
  state: 'stored',
});

/** The photos and videos of the listing being edited. A file is stored as soon as it is picked; the order, on saving. */
export function createMediaTray(
  services: Services,
  listingId: string,
  stored: MediaItem[],
  ensureDraft: () => Promise<unknown>,
) {
  const store = createStore(() => ({ items: stored.map(storedItem), problems: [] as string[], reordered: false }));
  const unsent = new Map<string, { file: PickedFile; prepared?: PickedFile; stop: AbortController }>();
  const inTurn = createUploadQueue();

  const items = () => store.getState().items;
  const order = () => items().map(({ id }) => id);
  const roomFor = (kind: MediaKind) => MEDIA_LIMITS[kind].count - items().filter((item) => item.kind === kind).length;
  const update = (id: string, changes: Partial<TrayItem>) =>
    store.setState({ items: items().map((item) => (item.id === id ? { ...item, ...changes } : item)) });
  const drop = (id: string) => store.setState({ items: items().filter((item) => item.id !== id) });
  const report = (problem: string, name?: string) =>
    store.setState(({ problems }) => ({
      problems: [...new Set([...problems, name ? `${name}: ${problem}` : problem])],
    }));
  const changed = () => services.get(createListingWrites).refresh(listingId);

  async function send(id: string) {
    const job = unsent.get(id);
    if (!job || job.stop.signal.aborted) return;
    try {
      job.prepared ??= await prepareFile(job.file);
      if (job.stop.signal.aborted) return;
      await ensureDraft();
      const position = String(Math.max(0, order().indexOf(id)));
      const media = await uploadFile<MediaItem>(services, '/media', {
        method: 'POST',
        fields: { id, listingId, kind: job.file.kind, position },
        file: job.prepared,
        signal: job.stop.signal,
        onProgress: (progress) => update(id, { progress }),
      });
      unsent.delete(id);
      update(id, storedItem(media));
      changed();
    } catch (error) {
      if (job.stop.signal.aborted) return;
      if (isFinalRefusal(error)) {
        report(error.message, job.file.name);
        unsent.delete(id);
        return drop(id);
      }
      report(messageOf(error));
      update(id, { state: 'failed' });
      // Uploads bypass the watch on the connection, which must see it go in order to see it return.
      await services.network.check();
    }
  }

  function enqueue(id: string) {
    update(id, { state: 'sending', progress: 0 });
    inTurn(() => send(id));
  }

  function take(id: string, file: PickedFile) {
    const { kind, uri } = file;
    unsent.set(id, { file, stop: new AbortController() });
    store.setState({
      items: [...items(), { id, kind, previewUri: kind === 'photo' ? uri : undefined, state: 'sending' }],
    });
    enqueue(id);
  }

  function retry(id: string) {
    store.setState({ problems: [] });
    enqueue(id);
  }

  return {
    store,
    roomFor,
    report,
    retry,
    order,

    /** Retries failed uploads whenever the connection returns. The function that it gives stops every upload. */
    open() {
      const stopWatching = services.network.store.subscribe(({ offline }) => {
        if (!offline) items().forEach(({ id, state }) => state === 'failed' && retry(id));
      });
      return () => {
        stopWatching();
        unsent.forEach(({ stop }) => stop.abort());
      };
    },

    unsaved: (): UnsavedMedia => ({
      files: [...unsent].map(([id, { file }]) => [id, file]),
      order: order(),
      reordered: store.getState().reordered,
    }),

    resume({ files, order: wanted, reordered }: UnsavedMedia) {
      for (const [id, file] of files) if (!order().includes(id)) take(id, file);
      const place = ({ id }: TrayItem) => (wanted.includes(id) ? wanted.indexOf(id) : wanted.length);
      store.setState({ items: [...items()].sort((a, b) => place(a) - place(b)), reordered });
    },

    add(files: PickedFile[]) {
      store.setState({ problems: [] });
      for (const file of files) {
        const { kind, name } = file;
        const fault = faultOf(file);
        if (fault) report(fault, name);
        else if (roomFor(kind) <= 0) report(`A listing can have at most ${MEDIA_LIMITS[kind].count} ${kind}s`);
        else take(randomUUID(), file);
      }
    },

    async remove(id: string) {
      store.setState({ problems: [] });
      const job = unsent.get(id);
      job?.stop.abort();
      unsent.delete(id);
      if (job) drop(id);
      try {
        // Even a file that seemed to fail may have arrived, with only the reply lost.
        await services.api.delete(`/media/${id}`);
      } catch (error) {
        if (!job && !hasStatus(error, 404)) return report(messageOf(error));
      }
      drop(id);
      changed();
    },

    move(id: string, to: number) {
      const others = items().filter((item) => item.id !== id);
      const moved = items().filter((item) => item.id === id);
      store.setState({ items: [...others.slice(0, to), ...moved, ...others.slice(to)], reordered: true });
    },

    /** Leaves out whatever another device has deleted meanwhile, which the server would refuse. */
    async storedOrder() {
      const { media = [] } = await services.api.get<{ media?: MediaItem[] }>(`/listings/${listingId}`);
      return order().filter((id) => media.some((item) => item.id === id));
    },
    orderSaved: () => store.setState({ reordered: false }),
  };
}
