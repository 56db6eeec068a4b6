import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {createPortal, flushSync} from 'react-dom';
import {colors, fonts} from '@/theme/tokens';
import type {PrintFlowProps} from './printFlow';
import type {PrintOutProps} from './twinProps';

export const openPrintDialog: (() => void) | null = () => window.print();

/** Whether the browser is printing. What depends on it is drawn before the pages are laid out. */
export function usePrinting(): boolean {
  const [printing, setPrinting] = useState(false);
  useEffect(() => {
    const leaving = new AbortController();
    const {signal} = leaving;
    window.addEventListener('beforeprint', () => flushSync(() => setPrinting(true)), {signal});
    window.addEventListener('afterprint', () => setPrinting(false), {signal});
    return () => leaving.abort();
  }, []);
  return printing;
}

/** Gives Ctrl+P to a screen whose document has yet to be fetched. */
export function usePrintKey(onPress?: () => void): void {
  useEffect(() => {
    function onKey(event: KeyboardEvent): void {
      if (onPress && (event.ctrlKey || event.metaKey) && event.key === 'p') {
        event.preventDefault();
        onPress();
      }
    }
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, [onPress]);
}

const IN_PLACE_OF_THE_SCREEN = `
  @media screen { #print-out { display: none } }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important }
    body > :not(#print-out) { display: none !important }
  }`;

const onPaper = (rules: string, content: ReactNode): ReactElement =>
  createPortal(
    <div id="print-out">
      <style>{IN_PLACE_OF_THE_SCREEN + rules}</style>
      {content}
    </div>,
    document.body,
  );

/** While it is mounted, printing gives these pages in place of the screen. */
export function PrintOut({widthMm, heightMm, pages}: PrintOutProps): ReactElement | null {
  const rules = `
    @page { size: ${widthMm}mm ${heightMm}mm; margin: 0 }
    #print-out > div { position: relative; height: ${heightMm - 1}mm; overflow: hidden }
    #print-out > div + div { break-before: page }`;
  return onPaper(
    rules,
    pages.map((page, index) => <div key={index}>{page}</div>),
  );
}

/** The same for a document on any paper. A page breaks between its children where it can. */
export function PrintFlow({footer, children}: PrintFlowProps): ReactElement | null {
  const small = `font: 8pt ${fonts.bold}; color: ${colors.secondary}`;
  const rules = `
    @page {
      margin: 12mm 14mm 16mm;
      @bottom-left { content: "${CSS.escape(footer)}"; ${small} }
      @bottom-right { content: "Page " counter(page) " of " counter(pages); white-space: nowrap; ${small} }
    }
    #print-out { -webkit-print-color-adjust: exact; print-color-adjust: exact }
    #print-out > div { break-inside: avoid }
    #print-out > h3 { display: block; break-after: avoid }`;
  return onPaper(rules, children);
}
