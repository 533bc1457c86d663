import { LRUCache } from 'lru-cache';
import type { ByteSource } from '../../format/bytes';

const PAGE_BYTES = 4096;
/** 2 MB for a section, which is several times what the keystrokes of one search touch. */
const CACHED_PAGES = 512;

/** Serves small reads from recently read pages, since each keystroke reads much the same ones. */
export function paged(source: ByteSource): ByteSource {
  const pages = new LRUCache<number, Uint8Array>({ max: CACHED_PAGES });
  return {
    size: source.size,
    read(offset, length) {
      const within = offset % PAGE_BYTES;
      if (within + length > PAGE_BYTES) return source.read(offset, length);
      const start = offset - within;
      let page = pages.get(start);
      if (!page) {
        page = source.read(start, Math.min(PAGE_BYTES, source.size - start));
        pages.set(start, page);
      }
      return page.subarray(within, within + length);
    },
  };
}
