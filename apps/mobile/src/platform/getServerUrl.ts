/** Expo inlines `EXPO_PUBLIC_API_URL` when it builds the bundle. */
export function getServerUrl(): string {
  const serverUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof serverUrl !== "string" || !/^https?:\/\//.test(serverUrl)) {
    throw new Error("EXPO_PUBLIC_API_URL must be the server's http(s) URL when the app is built");
  }
  return serverUrl.replace(/\/+$/, "");
}
