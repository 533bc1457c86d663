import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { z, type ZodType } from 'zod';
import { textOf } from './encoding';

/** A document is held whole, at many times its size. The largest public one is a few megabytes. */
const MAX_XML_MB = 64;

const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  htmlEntities: true,
});

function decode(content: string | Uint8Array, name: string): string {
  if (content.length > MAX_XML_MB * 2 ** 20) throw new Error(`${name}: over ${MAX_XML_MB} MB`);
  if (typeof content === 'string') return content;
  try {
    return textOf(content);
  } catch (cause) {
    throw new Error(`${name}: not XML in UTF-8, UTF-16 or Big5`, { cause });
  }
}

/**
 * Reads a document as plain objects, keyed by element and attribute names without their namespace.
 * Every value is text. `name` is the file or address, for errors.
 */
export function readXml(content: string | Uint8Array, name: string): Record<string, unknown> {
  const text = decode(content, name).trim();
  if (!text.startsWith('<')) throw new Error(`${name}: not an XML file`);
  const verdict = XMLValidator.validate(text);
  if (verdict !== true) {
    throw new Error(
      `${name}: the XML is cut off or damaged (line ${verdict.err.line}: ${verdict.err.msg.replace(/\s+/g, ' ').slice(0, 120)})`
    );
  }
  try {
    return parser.parse(text);
  } catch (cause) {
    throw new Error(`${name}: ${(cause as Error).message}`, { cause });
  }
}

/** An element that may occur any number of times. The parser gives a list only for two or more. */
export function repeated<T>(element: ZodType<T>): ZodType<T[]> {
  return z.preprocess((found) => (found ? [found].flat() : []), z.array(element)).default([]);
}

/** The elements at a path from the root, such as `SectionList`, `Sections`, `Section`. */
export function elementsAt(document: Record<string, unknown>, name: string, path: string[]) {
  if (!(path[0] in document))
    throw new Error(`${name}: not the expected XML: it has no <${path[0]}>`);
  return path.reduce<unknown[]>(
    (parents, key) => parents.flatMap((parent) => (parent as Record<string, unknown>)[key] ?? []),
    [document]
  );
}
