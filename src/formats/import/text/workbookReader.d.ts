// The inner parts of read-excel-file that workbook.ts uses. Its version is pinned for their sake.
declare module '@workbook-reader/xml/parseXmlStream' {
  export type Listeners = [state: unknown, onOpen: unknown, onClose: unknown, onText: unknown];

  export default function parseXmlStream(...listeners: Listeners): {
    write: (xml: string) => void;
    end: () => void;
  };
}

declare module '@workbook-reader/xlsx/parseSpreadsheetContents' {
  import type { Listeners } from '@workbook-reader/xml/parseXmlStream';

  export type ParseXml = (
    ...job: [xml: string, ...Listeners, onProgress?: (isAtEnd: boolean) => void]
  ) => Promise<void>;

  export default function parseSpreadsheetContents(
    createWorker: undefined,
    parseXml: ParseXml,
    members: Record<string, Uint8Array>,
  ): Promise<{ sheet: string; data: unknown[][] }[]>;
}
