import type { NewListing, OwnListing } from '@horse-marketplace/domain/schemas/listings';
import type { MediaItem } from '@horse-marketplace/domain/schemas/media';
import sharp from 'sharp';
import type { TestServer } from './testServer';

type Seller = { accessToken: string };

export const testPhoto = ({ width = 80, height = 60, background = '#7a9b5c' } = {}) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** A multipart form with its parts in the order given. Bytes are sent as files. */
export function formOf(parts: Record<string, string | number | Uint8Array>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    if (value instanceof Uint8Array) form.append(name, new Blob([new Uint8Array(value)]), 'upload');
    else form.append(name, String(value));
  }
  return form;
}

export const upload = (server: TestServer, seller: Seller, fields: Record<string, string | number>, file: Uint8Array) =>
  server.request('POST', '/media', { as: seller, body: formOf({ ...fields, file }) });

function succeeded<Body>(response: Awaited<ReturnType<TestServer['request']>>): Body {
  if (response.statusCode >= 300) throw new Error(`${response.statusCode}: ${response.body}`);
  return response.json();
}

export const addPhoto = async (server: TestServer, seller: Seller, listingId: string, file?: Uint8Array) =>
  succeeded<MediaItem>(await upload(server, seller, { listingId }, file ?? (await testPhoto())));

/** A draft that lacks only a photo. */
export async function draftHorse(server: TestServer, seller: Seller, overrides: NewListing = {}) {
  const body: NewListing = {
    type: 'sale',
    name: 'Silver Fern',
    breed: 'connemara',
    disciplines: ['allRounder'],
    birthYear: server.clock.now().getUTCFullYear() - 8,
    heightHands: 15.2,
    sex: 'mare',
    colour: 'Grey',
    county: 'Surrey',
    description: 'Honest and forward, with three good paces.',
    ...(overrides.type === 'loan' ? { loanTerms: 'Full loan for a year, to stay local.' } : { pricePence: 950_000 }),
    ...overrides,
  };
  return succeeded<OwnListing>(await server.request('POST', '/listings', { as: seller, body }));
}

export async function publishHorse(
  server: TestServer,
  seller: Seller,
  { photos = 1, ...overrides }: NewListing & { photos?: number } = {},
) {
  const { id } = await draftHorse(server, seller, overrides);
  for (let added = 0; added < photos; added++) await addPhoto(server, seller, id);
  return succeeded<OwnListing>(
    await server.request('PATCH', `/listings/${id}`, { as: seller, body: { status: 'active' } }),
  );
}
