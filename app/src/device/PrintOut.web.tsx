import type {ReactElement} from 'react';
import {createPortal} from 'react-dom';
import type {PrintOutProps} from './twinProps';

export const openPrintDialog: (() => void) | null = () => window.print();

/** While it is mounted, printing gives these pages in place of the screen. */
export function PrintOut({widthMm, heightMm, pages}: PrintOutProps): ReactElement | null {
  const rules = `
    @page { size: ${widthMm}mm ${heightMm}mm; margin: 0 }
    @media screen { #print-out { display: none } }
    @media print {
      html, body { height: auto !important; overflow: visible !important; background: none !important }
      body > :not(#print-out) { display: none !important }
      #print-out > div { position: relative; height: ${heightMm - 1}mm; overflow: hidden }
      #print-out > div + div { break-before: page }
    }`;
  return createPortal(
    <div id="print-out">
      <style>{rules}</style>
      {pages.map((page, index) => (
        <div key={index}>{page}</div>
      ))}
    </div>,
    document.body,
  );
}
