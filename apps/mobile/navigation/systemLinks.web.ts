/** A browser's only link is its address bar. */
export const systemLinks = { prefixes: [] };
