// The part of sql.js that the preview calls. The package has no type declarations.
declare module 'sql.js' {
  interface Statement {
    step(): boolean;
    getAsObject(): unknown;
    free(): void;
  }

  interface Database {
    run(sql: string): void;
    prepare(sql: string, parameters: (string | number | null)[]): Statement;
    close(): void;
  }

  export default function initSqlJs(config: {
    locateFile: () => string;
  }): Promise<{ Database: new (bytes: Uint8Array) => Database }>;
}

declare module 'sql.js/dist/sql-wasm-browser.wasm' {
  const assetModule: number;
  export default assetModule;
}
