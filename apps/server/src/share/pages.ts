import { PREVIEW_SIZE } from '../media/photos/renditions';
import { html, type Markup } from './html';
import type { SharedHorse } from './sharedHorse';
import { STYLES } from './styles';

const SITE_NAME = 'Horse Marketplace';
const APP_SCHEME = 'horsemarketplace';

const ICONS = {
  height: 'M12 3v18M8 7l4-4 4 4M8 17l4 4 4-4',
  age: 'M6 5h12a3 3 0 0 1 3 3v10a3 3 0 0 1-3 3H6a3 3 0 0 1-3-3V8a3 3 0 0 1 3-3zM3 10h18M8 3v4M16 3v4',
  breed: 'M12 3a6 6 0 1 0 0 12 6 6 0 0 0 0-12zM8.5 14L7 21l5-2 5 2-1.5-7',
  discipline: 'M5 21V4c5-3 9 3 14 0v10c-5 3-9-3-14 0',
  search: 'M10.5 4a6.5 6.5 0 1 0 0 13 6.5 6.5 0 0 0 0-13zM15.5 15.5L21 21',
};

const icon = (path: string) => html`<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${path}" /></svg>`;

const fact = (path: string, label: string, value: string) =>
  html`<div>
    <dt>${icon(path)}${label}</dt>
    <dd>${value}</dd>
  </div>`;

const page = (title: string, head: Markup, body: Markup): string =>
  html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <meta property="og:site_name" content="${SITE_NAME}" />
        <meta property="og:title" content="${title}" />
        ${head}
        <style>
          ${STYLES}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;

function previewTags({ name, height, age, breed, disciplines, url, previewUrl }: SharedHorse) {
  const summary = [height, age, breed, disciplines].join(' · ');
  return html`<meta name="description" content="${summary}" />
    <link rel="canonical" href="${url}" />
    <meta property="og:type" content="website" />
    <meta property="og:url" content="${url}" />
    <meta property="og:description" content="${summary}" />
    <meta property="og:image" content="${previewUrl}" />
    <meta property="og:image:type" content="image/jpeg" />
    <meta property="og:image:width" content="${PREVIEW_SIZE.width}" />
    <meta property="og:image:height" content="${PREVIEW_SIZE.height}" />
    <meta property="og:image:alt" content="${name}" />
    <meta name="twitter:card" content="summary_large_image" />`;
}

export function horsePage(horse: SharedHorse, publicUrl: string): string {
  const { id, name, price, photos } = horse;
  const photoLinks = photos.map(
    ({ url, thumbUrl }, index) =>
      html`<a href="${url}"><img src="${thumbUrl}" alt="Photo ${index + 1} of ${name}" /></a>`,
  );
  const body = html`<main class="horse">
    <img class="cover" src="${horse.coverUrl}" alt="${name}" />
    <div class="details">
      <div class="title">
        <h1>${name}</h1>
        <p class="price">${price}</p>
      </div>
      <dl>
        ${[
          fact(ICONS.height, 'Height', horse.height),
          fact(ICONS.age, 'Age', horse.age),
          fact(ICONS.breed, 'Breed', horse.breed),
          fact(ICONS.discipline, 'Discipline', horse.disciplines),
        ]}
      </dl>
      <div class="photos">${photoLinks}</div>
    </div>
    <div class="actions">
      <a class="button" href="${APP_SCHEME}://horse/${id}">Open in the app</a>
      <a href="${publicUrl}/horse/${id}">No app? Continue in your browser</a>
    </div>
  </main>`;
  return page(`${name} · ${price}`, previewTags(horse), body);
}

/** The same for a draft, a paused or removed horse, and a link that never was. */
export function unlistedPage(publicUrl: string): string {
  const title = 'This horse is no longer listed';
  const body = html`<main class="notice">
    ${icon(ICONS.search)}
    <h1>${title}</h1>
    <p>It may have found a home, or be off the market for now.</p>
    <a class="button" href="${publicUrl}/">Browse other horses</a>
  </main>`;
  return page(title, html`<meta name="robots" content="noindex" />`, body);
}
