/** Runs an extra (a haptic, a sound, a widget) whose failure must never reach the timer. */
export async function bestEffort(extra: () => unknown): Promise<void> {
  try {
    await extra();
  } catch (error) {
    console.warn(error);
  }
}
