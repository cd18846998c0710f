/** The real server, for setting a scene or checking one: `url`, `signUp`, `publish`, `upload` and `call`. */
export const { market } = globalThis.outside;
