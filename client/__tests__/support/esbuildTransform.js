const path = require('node:path');
const { transformSync } = require('esbuild');

// For code that needs none of Babel's plugins. From a cold cache, Babel took most of the suite's time.
exports.process = (source, file, { transformerConfig: { platform } }) =>
  transformSync(source, {
    loader: { '.ts': 'ts', '.tsx': 'tsx' }[path.extname(file)] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    sourcefile: file,
    sourcemap: !file.includes('node_modules'),
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    supported: { 'dynamic-import': false },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
