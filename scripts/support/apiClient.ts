import type { SignedIn } from '@horse-marketplace/domain/schemas/accounts';
import type { NewListing, OwnListing } from '@horse-marketplace/domain/schemas/listings';
import type { MediaItem } from '@horse-marketplace/domain/schemas/media';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export type Member = SignedIn & { email: string; password: string };

export const A_HORSE: NewListing = {
  type: 'sale',
  name: 'Silver Fern',
  breed: 'connemara',
  disciplines: ['allRounder'],
  birthYear: new Date().getUTCFullYear() - 8,
  heightHands: 15.2,
  sex: 'mare',
  colour: 'Grey',
  pricePence: 950_000,
  county: 'Surrey',
  description: 'Honest and forward, with three good paces.',
};

export const plainPhoto = (background = '#7a9b5c') =>
  sharp({ create: { width: 400, height: 300, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** Sets a scene on a running server through its public API. Any refusal throws. */
export function apiClient(url: string) {
  async function call<Reply>(member: SignedIn | null, method: string, path: string, body?: object): Promise<Reply> {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(member && { authorization: `Bearer ${member.accessToken}` }),
        ...(json && { 'content-type': 'application/json' }),
      },
      body: json ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} gave ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Reply;
  }

  async function signUp(displayName = 'Test Rider'): Promise<Member> {
    const credentials = { email: `${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
    return {
      ...credentials,
      ...(await call<SignedIn>(null, 'POST', '/auth/register', { ...credentials, displayName })),
    };
  }

  function upload(seller: SignedIn, listingId: string, file: Uint8Array, { kind = 'photo', position = 0 } = {}) {
    const form = new FormData();
    form.set('listingId', listingId);
    form.set('kind', kind);
    form.set('position', String(position));
    form.set('file', new Blob([new Uint8Array(file)]), kind);
    return call<MediaItem>(seller, 'POST', '/media', form);
  }

  async function publish(seller: SignedIn, { photos = 1, ...facts }: NewListing & { photos?: number } = {}) {
    const terms = facts.type === 'loan' && { pricePence: null, loanTerms: 'Full loan for a year, to stay local.' };
    const { id } = await call<OwnListing>(seller, 'POST', '/listings', { ...A_HORSE, ...terms, ...facts });
    for (let position = 0; position < photos; position++) {
      await upload(seller, id, await plainPhoto(`hsl(${90 + position * 35}, 30%, 50%)`), { position });
    }
    return call<OwnListing>(seller, 'PATCH', `/listings/${id}`, { status: 'active' });
  }

  return { call, signUp, upload, publish };
}
