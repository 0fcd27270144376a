/** Set when the app is built. Without it a phone works from its bundled pack alone. */
export const serverUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:8080';
