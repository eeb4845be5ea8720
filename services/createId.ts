/** A random UUID. Expo installs this generator but does not export it, and Hermes has no `crypto`. */
export function createId(): string {
  return globalThis.expo.uuidv4();
}
