// These bundles ship no declarations of their own; each has the API of its package's main entry.
declare module 'exceljs/dist/exceljs.bare.min.js' {
  export * from 'exceljs';
}

declare module 'piexif-ts/dist/piexif.js' {
  export * from 'piexif-ts/dist/index';
}
