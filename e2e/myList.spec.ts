import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';

const EMPTY = 'No saved places yet';

async function save(app, page, query, name) {
  await app.openPlace(query);
  await app.button('Save to list').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await app.button('Save').click();
  await expect(app.button('Edit saved')).toBeVisible();
  await app.button('Back').click();
}

async function swipeAway(app, page, name) {
  const { y, height } = await app.button(new RegExp(`^${name}`)).boundingBox();
  await page.mouse.move(300, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(60, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(app.text(`Deleted “${name}”`)).toBeVisible();
}

async function importFile(app, page, text) {
  await app.button('Backup').click();
  const chooser = page.waitForEvent('filechooser');
  await app.button('Import backup').click();
  await (
    await chooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

async function exportFile(app, page) {
  await app.button('Backup').click();
  const download = page.waitForEvent('download');
  await app.button('Export backup').click();
  return readFileSync(await (await download).path(), 'utf8');
}

test.beforeEach(({ app }) => app.open());

test('acceptance check 1: a fresh list is empty and points to Search', async ({ app, page }) => {
  await app.tab('My List');
  await expect(app.text(EMPTY)).toBeVisible();
  await app.button('Go to Search').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('acceptance check 2: a saved address and its new name survive a restart', async ({
  app,
  page,
}) => {
  await save(app, page, '三民路3號', 'Office');
  await app.tab('My List');
  await expect(app.button(/^Edit /)).toHaveCount(1);
  await app.button('Edit Office').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('HQ');
  await app.button('Save').click();
  await expect(app.button('Edit HQ')).toBeVisible();

  await page.reload();
  await app.tab('My List');
  await expect(app.button(/^HQ.*三民路3號/)).toBeVisible();
  await expect(app.button(/^Edit /)).toHaveCount(1);
});

test('acceptance check 3: a swiped place is gone for good after 6 s', async ({ app, page }) => {
  await save(app, page, '順路塔', 'Tower');
  await app.tab('My List');
  await swipeAway(app, page, 'Tower');
  await app.button('Undo').click();
  await swipeAway(app, page, 'Tower');
  await page.waitForTimeout(6000);
  expect(await app.button('Undo').count()).toBe(0);
  await expect(app.text(EMPTY)).toBeVisible();
});

test('acceptance check 4: a backup brings deleted places back', async ({ app, page }) => {
  await save(app, page, '順路塔', 'Tower');
  await save(app, page, '海灣車站', 'Station');
  await app.tab('My List');
  const backup = await exportFile(app, page);
  await swipeAway(app, page, 'Tower');
  await swipeAway(app, page, 'Station');
  await expect(app.text(EMPTY)).toBeVisible();

  await importFile(app, page, backup);
  await expect(app.text(/list of 0 places will be replaced by the 2 places/)).toBeVisible();
  await app.button('Replace').click();
  await expect(app.button(/^Edit /)).toHaveCount(2);
  expect(JSON.parse(await exportFile(app, page)).places).toEqual(JSON.parse(backup).places);
});

test('acceptance check 5: an unknown backup version changes nothing', async ({ app, page }) => {
  await save(app, page, '順路塔', 'Tower');
  await app.tab('My List');
  await importFile(app, page, JSON.stringify({ formatVersion: 9, places: [] }));
  await expect(app.text(/format version 9 is unknown/)).toBeVisible();
  await app.button('OK').click();
  await expect(app.button('Edit Tower')).toBeVisible();
});
