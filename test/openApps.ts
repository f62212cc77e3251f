/** The apps that the current test has opened. They are closed after it, so no ticker outlives it. */
export const openApps = new Set<{ close(): void }>();
