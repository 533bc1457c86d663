// Written by metro.config.js, so it is absent from a fresh clone.
declare module '*/worker.generated.json' {
  const source: string;
  export default source;
}
