// Adds any icons named as arguments to constants/glyphs.json, and cuts the web's font down to that list.
import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const readJson = async (path) => JSON.parse(await readFile(path, 'utf8'));
const vendored = (path) =>
  new URL(import.meta.resolve(`@expo/vector-icons/build/vendor/react-native-vector-icons/${path}`));

const ionicons = await readJson(vendored('glyphmaps/Ionicons.json'));
const names = [...Object.keys(await readJson('constants/glyphs.json')), ...process.argv.slice(2)].sort();
const unknown = names.filter((name) => !(name in ionicons));
if (unknown.length > 0) throw new Error(`Ionicons has no ${unknown.join(', ')}`);

const glyphs = Object.fromEntries(names.map((name) => [name, ionicons[name]]));
const font = await readFile(vendored('Fonts/Ionicons.ttf'));
const characters = String.fromCodePoint(...Object.values(glyphs));
await writeFile('public/icons.woff2', await subsetFont(font, characters, { targetFormat: 'woff2' }));
await writeFile('constants/glyphs.json', `${JSON.stringify(glyphs, null, 2)}\n`);
