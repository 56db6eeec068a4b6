import {PDFiumLibrary} from '@hyzyla/pdfium';
import {type Page, test} from '@playwright/test';

export const PAPERS = ['A4', 'Letter'] as const;

/** A PDF places letters, and its reader only guesses at the spaces and lines between them. */
const unspaced = (text: string) => text.replace(/\s/g, '');

/** Prints to a PDF among the test's results, and reads it back. */
export async function readPdf(page: Page, format: (typeof PAPERS)[number]) {
  const pdfium = await PDFiumLibrary.init();
  const path = test.info().outputPath(`${format}.pdf`);
  const pdf = await pdfium.loadDocument(await page.pdf({format, path}));
  const pages = [...pdf.pages()];
  const text = unspaced(pages.map(each => each.getText()).join(''));
  const pictures = pages.flatMap(each => [...each.objects()]).filter(({type}) => type === 'image');
  pdf.destroy();
  pdfium.destroy();
  return {
    pages: pages.length,
    pictures: pictures.length,
    lacks: (phrases: string[]) => phrases.filter(phrase => !text.includes(unspaced(phrase))),
  };
}
