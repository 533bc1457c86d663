import { readFileSync } from 'node:fs';
import { z, type ZodType } from 'zod';
import type { BuildLog } from '../build/part';
import { sourceFiles } from '../sources/folder';
import { elementsAt, readXml, repeated } from '../sources/xml';
import {
  ELEMENT_TYPES,
  type Element,
  type ElementType,
  type Elements,
  type OsmSource,
} from './element';

/** Every file numbers its new objects from -1 down, so each is given a range of its own. */
const IDS_PER_FILE = 2 ** 40;

/** `none` is an object that JOSM downloaded and saved as it was. */
type Action = 'change' | 'delete' | 'none';

interface Edit {
  action: Action;
  type: ElementType;
  id: number;
  element?: Element;
}

const number = z.string().min(1).transform(Number);

function schemasFor(fileIndex: number) {
  const id = number.pipe(z.int()).transform((n) => (n < 0 ? n - fileIndex * IDS_PER_FILE : n));
  const object = z.object({
    id,
    tag: repeated(z.object({ k: z.string(), v: z.string() })).transform((tags) =>
      tags.length > 0 ? Object.fromEntries(tags.map(({ k, v }) => [k, v])) : undefined
    ),
  });
  const degrees = (most: number) => number.pipe(z.number().min(-most).max(most));
  const member = z.object({ type: z.enum(ELEMENT_TYPES), ref: id, role: z.string().default('') });
  const elements: { [T in ElementType]: ZodType<Elements[T]> } = {
    node: object
      .extend({ lat: degrees(90), lon: degrees(180) })
      .transform(({ tag, ...node }) => ({ type: 'node' as const, ...node, tags: tag })),
    way: object.extend({ nd: repeated(z.object({ ref: id })) }).transform(({ id, tag, nd }) => {
      return { type: 'way' as const, id, tags: tag, refs: nd.map(({ ref }) => ref) };
    }),
    relation: object.extend({ member: repeated(member) }).transform(({ id, tag, member }) => {
      return { type: 'relation' as const, id, tags: tag, members: member };
    }),
  };
  const marks = z.object({ id, action: z.string().optional(), visible: z.string().optional() });
  return { elements, marks };
}

function parseEdits(file: string, fileIndex: number): Edit[] {
  const document = readXml(readFileSync(file), file);
  const { elements, marks } = schemasFor(fileIndex);
  const blocks =
    'osmChange' in document
      ? ['create', 'modify', 'delete'].map((verb) => ['osmChange', verb])
      : [['osm']];

  return blocks.flatMap(([root, verb]) =>
    ELEMENT_TYPES.flatMap((type) =>
      elementsAt(document, file, verb ? [root, verb, type] : [root, type]).map((found): Edit => {
        const read = <T>(schema: ZodType<T>) => {
          const { data, error } = schema.safeParse(found);
          if (!error) return data;
          const which = (found as { id?: string }).id ?? 'without an id';
          throw new Error(
            `${file}: ${type} ${which} has no valid ${String(error.issues[0].path[0] ?? 'id')}`
          );
        };
        const { id, action = verb, visible } = read(marks);
        if (action === 'delete' || visible === 'false') return { action: 'delete', type, id };
        const element = read<Element>(elements[type]);
        return { action: action || id < 0 ? 'change' : 'none', type, id, element };
      })
    )
  );
}

function sourceOf(edits: readonly Edit[]): OsmSource {
  const latest = [...new Map(edits.map((edit) => [edit.type + edit.id, edit])).values()];
  const deleted = (type: ElementType) =>
    latest.filter((edit) => edit.type === type && !edit.element).map(({ id }) => id);
  return {
    deleted: { node: deleted('node'), way: deleted('way'), relation: deleted('relation') },
    each(type, take) {
      for (const { element } of latest) {
        if (element?.type === type) take(element as Elements[typeof type]);
      }
    },
  };
}

/** Reads the operator's .osm and .osc files. A later name wins over an earlier. */
export function readEdits(sourcesDir: string, log: Pick<BuildLog, 'reject'>) {
  const fileOfWay = new Map<number, string>();
  const edits = sourceFiles(sourcesDir, 'edits', /./).flatMap((file, index) => {
    const found = /\.os[cm]$/i.test(file) ? parseEdits(file, index) : undefined;
    if (!found) log.reject(file, undefined, 'not an .osm or .osc file');
    else if (found.every(({ action }) => action === 'none')) {
      log.reject(file, undefined, 'nothing in it is new or marked with action="modify"');
    }
    for (const { type, id, action } of found ?? []) {
      if (type === 'way' && action === 'change') fileOfWay.set(id, file);
    }
    return found ?? [];
  });
  return {
    /** Lies over the extracts. */
    changes: sourceOf(edits.filter(({ action }) => action !== 'none')),
    /** Lies under them, for the nodes of an edited way that they lack. */
    spareNodes: sourceOf(
      edits.flatMap(({ element, ...edit }) =>
        edit.action === 'none' && element?.type === 'node'
          ? { ...edit, element: { ...element, tags: undefined } }
          : []
      )
    ),
    fileOfWay,
  };
}
