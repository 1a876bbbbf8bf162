/** A localStorage key that overrides the server's address, so that each test can have its own server. */
export const SERVER_URL_KEY = "previewServerUrl";

/** A window event whose `detail` is a language code. Screenshots switch the language with it. */
export const LANGUAGE_EVENT = "preview:language";
