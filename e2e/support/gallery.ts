import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import sharp from 'sharp';
import { seriousFaults } from './accessibility';
import { expect, test as base } from './fixtures';

// The client workspace is CommonJS to Node.
const { TYPE, maxTextScale } = createRequire(import.meta.url)('../../client/constants/theme');

const OUT = process.env.SHUNLU_SCREENS ?? '.cache/screens';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

/** Each view, and where it lies on the state's sheet. */
const VIEWS = [
  { size: PORTRAIT, dayNight: 'day', left: 0, top: 0 },
  { size: PORTRAIT, dayNight: 'night', left: 400, top: 0 },
  { size: LANDSCAPE, dayNight: 'night', left: 1130, top: 400 },
  { size: LANDSCAPE, dayNight: 'day', left: 1130, top: 0 },
  { size: { width: 320, height: 640 }, dayNight: 'day', largeText: true, left: 800, top: 0 },
];
const SHEET = { width: 1974, height: 844, channels: 3, background: '#8A9096' };

// A browser has no system text size, so this grows each type style as far as a phone would.
const LARGE_TEXT = Object.values(TYPE)
  .map(({ fontSize, lineHeight }) => {
    const scale = maxTextScale(fontSize);
    return `[style*="font-size: ${fontSize}px"]:not([aria-hidden], [role=tab] *, [role=img] *) {
      font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important }`;
  })
  .join('\n');

async function show(page, { size, dayNight }) {
  await page.setViewportSize(size);
  await page.evaluate(
    (payload) => window.shunluDev.store.dispatch({ type: 'settings/settingsChanged', payload }),
    { dayNight }
  );
}

export async function settle(page) {
  await page.waitForTimeout(500);
  await expect(
    page.locator('[data-map=drawing]:not([aria-hidden=true] *)').filter({ visible: true })
  ).toHaveCount(0, { timeout: 90_000 });
}

export const test = base.extend({
  maps: [process.env.SHUNLU_SOURCES ? 'real' : 'demo', { option: true }],

  /** Picks the wording of the language being pictured. */
  say: ({ locale }, use) =>
    use((english, chinese) => (locale.startsWith('zh') ? chinese : english)),

  /** Pictures the present state in every view on one sheet, and checks its accessibility. */
  shoot: async ({ page, locale }, use) => {
    mkdirSync(OUT, { recursive: true });
    await use(async (name) => {
      const pictures = [];
      for (const view of VIEWS) {
        await show(page, view);
        const style = view.largeText && (await page.addStyleTag({ content: LARGE_TEXT }));
        await settle(page);
        pictures.push({ input: await page.screenshot(), left: view.left, top: view.top });
        if (style) await style.evaluate((element) => element.remove());
        if (view.size === PORTRAIT)
          expect.soft(await seriousFaults(page), `${name}, ${view.dayNight}`).toEqual([]);
      }
      await sharp({ create: SHEET })
        .composite(pictures)
        .toFile(path.join(OUT, `${name}.${locale.slice(0, 2)}.png`));
      await show(page, { size: PORTRAIT, dayNight: 'auto' });
    });
  },
});
