import {chooseFiles} from './photos/chooseFiles';
import type {SpreadsheetFiles} from './spreadsheets';

const fromCells = (text: string): File => new File([text], 'Pasted cells');

export const spreadsheetFiles: SpreadsheetFiles | null = {
  choose: async () => (await chooseFiles({accept: '.csv,.tsv,.txt,.xlsx,.xlsm,.xls'}))[0],

  save({name, blob}) {
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), {href, download: name}).click();
    // Safari reads the address only once its download has begun.
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
  },

  watch(onFile) {
    const stop = new AbortController();
    const take = (event: Event, file: File | undefined): void => {
      if (file) {
        event.preventDefault();
        onFile(file);
      }
    };
    addEventListener('dragover', event => event.preventDefault(), stop);
    addEventListener('drop', event => take(event, event.dataTransfer?.files[0]), stop);
    document.addEventListener(
      'paste',
      event => {
        // Excel puts a picture of the cells on the clipboard too.
        const text = event.clipboardData?.getData('text/plain') ?? '';
        take(event, /[\r\n]/.test(text) ? fromCells(text) : event.clipboardData?.files[0]);
      },
      stop,
    );
    return () => stop.abort();
  },
};
