import {PDFiumLibrary} from '@hyzyla/pdfium';
import {type Page, test} from '@playwright/test';

export const PAPERS = ['A4', 'Letter'] as const;

/** Prints to a PDF among the test's results, and gives its text and how many pages and pictures it has. */
export async function readPdf(page: Page, format: (typeof PAPERS)[number]) {
  const pdfium = await PDFiumLibrary.init();
  const path = test.info().outputPath(`${format}.pdf`);
  const pdf = await pdfium.loadDocument(await page.pdf({format, path}));
  const pages = [...pdf.pages()];
  const read = {
    pages: pages.length,
    text: pages
      .map(each => each.getText())
      .join(' ')
      .replace(/\s+/g, ' '),
    pictures: pages.flatMap(each => [...each.objects()]).filter(({type}) => type === 'image')
      .length,
  };
  pdf.destroy();
  pdfium.destroy();
  return read;
}
