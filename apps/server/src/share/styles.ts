import type { Markup } from './html';

/** The app's own colours, corners and type. */
export const STYLES: Markup = {
  markup: `
:root { color-scheme: light dark; --page: #f3f5f9; --card: #fff; --text: #1d2129; --soft: #626875;
  --accent: #cf2551; --blank: #e5e9ef; --tint: #fde8ee }
@media (prefers-color-scheme: dark) {
  :root { --page: #151820; --card: #1d2129; --text: #f3f5f9; --soft: #a0a6b2;
    --accent: #ff6b8a; --blank: #2c313c; --tint: #3a1c27 }
}
* { box-sizing: border-box; margin: 0 }
body { background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 400 0.9375rem/1.47 system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px }
img { display: block; width: 100%; height: auto; object-fit: cover; background: var(--blank) }
h1 { font-size: 1.75rem; line-height: 1.21; letter-spacing: -0.02em }
svg { flex: none; width: 24px; height: 24px; fill: none; stroke: var(--accent); stroke-width: 1.7;
  stroke-linecap: round; stroke-linejoin: round }
.horse { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; max-width: 640px; margin: auto }
.cover { aspect-ratio: 4 / 3; border-radius: 0 0 28px 28px }
.details { display: grid; gap: 16px; padding: 4px 16px 0 }
.title { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; gap: 4px 16px }
.price { font-size: 1.375rem; font-weight: 700 }
dl { display: grid; grid-template-columns: repeat(auto-fit, minmax(max(8rem, 40%), 1fr)); gap: 8px }
dl div { padding: 12px 14px; border-radius: 16px; background: var(--card) }
dt { display: flex; align-items: center; gap: 6px; color: var(--soft); font-size: 0.8125rem }
dt svg { width: 16px; height: 16px }
dd { margin-top: 2px; font-size: 1.0625rem; font-weight: 600; line-height: 1.3 }
.photos { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8px }
.photos img, .photos a { aspect-ratio: 1; border-radius: 20px }
.actions { position: sticky; bottom: 0; display: grid; padding: 12px 16px 4px; background: var(--page) }
.actions a, .button { display: grid; place-items: center; min-height: 44px; padding: 8px 24px; border-radius: 999px;
  color: var(--accent); font-weight: 600; text-align: center; text-decoration: none }
a.button { min-height: 52px; background: #cf2551; color: #fff; font-size: 1.0625rem }
a:active { transform: scale(0.97) }
.notice { display: grid; justify-items: center; gap: 12px; width: min(400px, 100% - 32px); margin: 20vh auto 32px;
  padding: 32px 24px; border-radius: 28px; background: var(--card); text-align: center }
.notice h1 { font-size: 1.25rem; text-wrap: balance }
.notice p { margin-bottom: 8px; color: var(--soft) }
.notice svg { width: 64px; height: 64px; padding: 18px; border-radius: 50%; background: var(--tint) }
@media (max-width: 18em), (max-height: 30em) { .actions { position: static } }
@media (min-width: 900px) {
  .horse { grid-template-columns: minmax(0, 1fr) 380px; align-content: center; gap: 16px 32px;
    max-width: 1200px; min-height: 100vh; padding: 32px }
  .cover { grid-row: span 2; align-self: center; border-radius: 28px }
  .details { align-self: end; padding: 0 }
  .actions { position: static; align-self: start; gap: 4px; padding: 8px 0 0 }
}`,
};
