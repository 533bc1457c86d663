// Written by metro.config.js, so it is absent from a fresh clone.
declare module '*/maplibre.generated.json' {
  const texts: { worker: string; css: string };
  export default texts;
}
