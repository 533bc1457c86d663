import journeys from '../../playwright.config.js';

// `npm run screens`: every state of every screen, in both languages.
export default {
  ...journeys,
  testDir: '.',
  testMatch: '*.shots.ts',
  globalSetup: '../support/prepare.ts',
  timeout: 1_200_000,
  projects: [
    { name: 'zh', use: { locale: 'zh-TW' } },
    { name: 'en', use: { locale: 'en-US' } },
  ],
};
