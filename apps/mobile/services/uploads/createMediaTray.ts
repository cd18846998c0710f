import { MEDIA_LIMITS } from '@horse-marketplace/domain/limits';
import type { MediaItem, MediaKind } from '@horse-marketplace/domain/schemas/media';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { hasStatus, isFinalRefusal, messageOf } from '@/services/api/ApiError';
import type { Services } from '@/services/createServices';
import { createListingWrites } from '@/services/listings/listingQueries';
import { faultOf, type PickedFile } from './pickedFile';
import { prepareFile, uploadFile } from './uploadFile';

export interface TrayItem {
  /** Chosen here and kept across retries, so that the server never stores a file twice. */
  id: string;
  kind: MediaKind;
  previewUri?: string;
  state: 'sending' | 'failed' | 'stored';
  progress?: number;
}

export type MediaTray = ReturnType<typeof createMediaTray>;

const storedItem = ({ id, kind, thumbUrl }: MediaItem): TrayItem => ({
  id,
  kind,
  previewUri: thumbUrl,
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
  // Two at a time: ten full-size photos decoded at once would exhaust a phone's memory.
  const lanes = [Promise.resolve(), Promise.resolve()];

  const items = () => store.getState().items;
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
    if (!job) return;
    try {
      job.prepared ??= await prepareFile(job.file);
      await ensureDraft();
      const position = String(
        Math.max(
          0,
          items().findIndex((item) => item.id === id),
        ),
      );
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
      report(messageOf(error), job.file.name);
      if (!isFinalRefusal(error)) return update(id, { state: 'failed' });
      unsent.delete(id);
      drop(id);
    }
  }

  function enqueue(id: string) {
    update(id, { state: 'sending', progress: 0 });
    lanes.push(lanes.shift()!.then(() => send(id)));
  }

  return {
    store,
    roomFor,
    report,

    add(files: PickedFile[]) {
      store.setState({ problems: [] });
      for (const file of files) {
        const { kind, uri, name } = file;
        const fault = faultOf(file);
        if (fault) report(fault, name);
        else if (roomFor(kind) <= 0) report(`A listing can have at most ${MEDIA_LIMITS[kind].count} ${kind}s`);
        else {
          const id = randomUUID();
          unsent.set(id, { file, stop: new AbortController() });
          store.setState({
            items: [...items(), { id, kind, previewUri: kind === 'photo' ? uri : undefined, state: 'sending' }],
          });
          enqueue(id);
        }
      }
    },

    retry(id: string) {
      store.setState({ problems: [] });
      enqueue(id);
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
      return items().flatMap(({ id }) => (media.some((item) => item.id === id) ? id : []));
    },
    orderSaved: () => store.setState({ reordered: false }),
  };
}
