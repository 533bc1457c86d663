/** Puts blank files in the folder of clips and lists them, three minutes apart up to `until`. */
export function seedClips(page, { locks, sizeBytes, until = '2027-01-07T11:50:00+08:00' }) {
  const clips = locks.map((locked, index) => ({
    id: `old-${index}`,
    fileUri: `old-${index}.webm`,
    startedAt: new Date(Date.parse(until) - (locks.length - 1 - index) * 180_000).toISOString(),
    durationS: 180,
    sizeBytes,
    locked,
    damaged: false,
  }));
  return page.evaluate(async (payloads) => {
    const folder = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('clips', { create: true });
    for (const payload of payloads) {
      const file = await (
        await folder.getFileHandle(payload.fileUri, { create: true })
      ).createWritable();
      await file.truncate(payload.sizeBytes);
      await file.close();
      window.shunluDev.store.dispatch({ type: 'dashcam/clipFiled', payload });
    }
  }, clips);
}

export const clipNames = (page) =>
  page.evaluate(async () =>
    Array.fromAsync(
      (await (await navigator.storage.getDirectory()).getDirectoryHandle('clips')).keys()
    )
  );

/** Lets `window.endClip()` end a clip as its time limit would. It gives the gap to the next, in ms. */
export function watchRecorders(page) {
  return page.addInitScript(() => {
    const { start } = MediaRecorder.prototype;
    let begun;
    MediaRecorder.prototype.start = function (...options) {
      start.apply(this, options);
      begun?.();
      window.endClip = () =>
        new Promise((resolve) => {
          const { onstop } = this;
          this.onstop = (event) => {
            const closedAt = performance.now();
            begun = () => resolve(performance.now() - closedAt);
            onstop(event);
          };
          this.stop();
        });
    };
  });
}
