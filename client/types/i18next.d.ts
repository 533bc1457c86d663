import type { Phrases } from '@/locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Phrases };
  }
}
