import { readFileSync } from 'node:fs';
import path from 'node:path';
import { transformSync } from 'esbuild';
import { describe, expect, it } from 'vitest';
import { DEV_OPERATOR_TOKEN } from '../../host/operatorToken';

// SHUNLU_EXPORT is the output of `expo export --no-bytecode --source-maps` for both platforms.
const SHUNLU_EXPORT = process.env.SHUNLU_EXPORT;
const read = (file) => readFileSync(path.join(SHUNLU_EXPORT, file), 'utf8');

const HERMES_LACKS =
  /\b(WebAssembly|SharedArrayBuffer|DecompressionStream|new Worker|(Object|Map)\.groupBy|Intl\.(Segmenter|ListFormat|RelativeTimeFormat|PluralRules))\b|\.toSorted\(|\.(values|keys|entries)\(\)\.(map|filter|find|some|every|toArray)\(/;
const NODE_ONLY = /\bBuffer\.|\bprocess\.(?!env\.)|['"]node:/;

describe.skipIf(!SHUNLU_EXPORT).each(['android', 'ios'])('the %s bundle', (platform) => {
  function open() {
    const file = JSON.parse(read('metadata.json')).fileMetadata[platform].bundle;
    const { sources, sourcesContent } = JSON.parse(read(`${file}.map`));
    const ours = sources
      .map((name, index) => ({ name, text: sourcesContent[index] }))
      .filter(({ name }) => /\.tsx?$/.test(name) && !name.includes('node_modules'));
    expect(ours.length).toBeGreaterThan(100);
    return { code: read(file), ours };
  }

  it('holds only the app and the engine, with their phone sides', () => {
    const { code, ours } = open();
    expect(
      ours
        .map(({ name }) => name)
        .filter((name) => !/^\/(client|engine)\//.test(name) || /\.web\.|__tests__/.test(name))
    ).toEqual([]);
    expect(
      [DEV_OPERATOR_TOKEN, 'SHUNLU_OPERATOR_TOKEN', 'shunluDev.'].filter((secret) =>
        code.includes(secret)
      )
    ).toEqual([]);
  });

  it('uses no Node API, and nothing that Hermes lacks', () => {
    const offenders = open().ours.filter(({ name, text }) => {
      const { code } = transformSync(text, {
        loader: path.extname(name).slice(1),
        minifyWhitespace: true,
      });
      return HERMES_LACKS.test(code) || NODE_ONLY.test(code);
    });
    expect(offenders.map(({ name }) => name)).toEqual([]);
  });
});
