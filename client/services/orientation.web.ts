/** A browser already turns with its device. */
export async function allowEveryOrientation(): Promise<void> {}
