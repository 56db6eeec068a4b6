export interface SpreadsheetFiles {
  /** Undefined when the person closes the dialog. */
  choose(): Promise<File | undefined>;
  save(file: {name: string; blob: Blob}): void;
  /** Hears of a file dropped on the page, and of a file or cells pasted into it. Gives the way to stop. */
  watch(onFile: (file: File) => void): () => void;
}

/** Null on a phone: spreadsheets are handled in the web app. */
export const spreadsheetFiles: SpreadsheetFiles | null = null;
