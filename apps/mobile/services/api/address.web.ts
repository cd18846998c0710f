/** The server that served the app is the one that it talks to. */
export const serverAddress = window.location.origin;
