/** Some browsers read the address only after the click has returned. */
const REVOKE_AFTER_MS = 60_000;

export async function saveJson(name: string, json: string) {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), REVOKE_AFTER_MS);
}
