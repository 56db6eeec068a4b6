function loadFonts(): void {
  for (const font of ['Lato-Bold', 'Lato-Black']) {
    document.fonts.load(`1em ${font}`).catch(() => undefined);
  }
}

/** A poster leads there too. */
export const opensRequestForm = (): boolean =>
  /^(request$|report\/)/.test(location.pathname.slice(import.meta.env.BASE_URL.length));

/** Fetches what the first screen is about to ask for. The request form goes before the fonts. */
export function beginNextDownloads(): void {
  if (opensRequestForm()) {
    import('@/screens/orders/NewRequestScreen').then(loadFonts, loadFonts);
  } else {
    loadFonts();
  }
}
