import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { CameraStatus } from '@shunlu/engine/traffic/cameraStatus';
import axios from 'axios';
import { parseSectionShapes, parseSections } from '../sources/freewaySections';
import { parseReadings, statusRecords } from './records';

/** A bureau's three documents in the transport ministry's standard, by their path from `base`. */
export interface Publisher {
  base: string;
  sections: string;
  shapes: string;
  live: string;
}

export const FREEWAY_BUREAU: Publisher = {
  base: 'https://tisvcloud.freeway.gov.tw/history/motc20/',
  sections: 'Section.xml',
  shapes: 'SectionShape.xml',
  live: 'LiveTraffic.xml',
};

const HIGHWAY_BUREAU: Publisher = {
  base: 'https://thbtrafficapp.thb.gov.tw/opendata/section/',
  sections: 'sectioninfo/SectionList.xml',
  shapes: 'sectionshapeinfo/SectionShapeList.xml',
  live: 'livetrafficdata/LiveTrafficList.xml',
};

export const PUBLISHERS = [FREEWAY_BUREAU, HIGHWAY_BUREAU];

/** Three documents in a row still leave time to send before the next minute. */
const TIMEOUT_MS = 15_000;
const MAX_DOCUMENT_BYTES = 64_000_000;
const DAY_MS = 24 * 3_600_000;

/** Gives one publisher's present records each time that it is called. */
export type Feed = () => Promise<CameraStatus[]>;

/** Sections seldom change, so yesterday's serve while today's can't be had. */
function daily<T>(load: () => Promise<T>): () => Promise<T> {
  let held: { value: T; at: number } | undefined;
  return async () => {
    if (held && Date.now() - held.at < DAY_MS) return held.value;
    try {
      held = { value: await load(), at: Date.now() };
    } catch (error) {
      if (!held) throw error;
    }
    return held.value;
  };
}

function feedOf(
  publisher: Publisher,
  locate: (document: string) => string,
  read: (location: string) => Promise<Uint8Array>
): Feed {
  async function load<T>(document: string, parse: (content: Uint8Array, name: string) => T) {
    const location = locate(document);
    const content = await read(location).catch((cause: NodeJS.ErrnoException) => {
      const reason = cause.code === 'ENOENT' ? 'no such file' : cause.message || cause.code;
      throw new Error(`${location}: ${reason}`, { cause });
    });
    return parse(content, location);
  }
  const sections = daily(() => load(publisher.sections, parseSections));
  const shapes = daily(() => load(publisher.shapes, parseSectionShapes));
  return async () => {
    const known = [await sections(), await shapes()] as const;
    return statusRecords(await load(publisher.live, parseReadings), ...known);
  };
}

export function liveFeed(publisher: Publisher): Feed {
  const http = axios.create({
    responseType: 'arraybuffer',
    timeout: TIMEOUT_MS,
    maxContentLength: MAX_DOCUMENT_BYTES,
  });
  return feedOf(
    publisher,
    (document) => publisher.base + document,
    async (url) => (await http.get<Uint8Array>(url)).data
  );
}

/** The feeds whose documents lie in a folder, under the names that their publishers give them. */
export function savedFeeds(dir: string): Feed[] {
  const locate = (document: string) => path.join(dir, path.basename(document));
  return PUBLISHERS.filter(({ live }) => existsSync(locate(live))).map((publisher) =>
    feedOf(publisher, locate, (file) => readFile(file))
  );
}
