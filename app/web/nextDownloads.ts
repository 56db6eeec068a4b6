function loadFonts(): void {
  for (const font of ['Lato-Bold', 'Lato-Black']) {
    document.fonts.load(`1em ${font}`).catch(() => undefined);
  }
}

/** Fetches what the first screen is about to ask for. */
export function beginNextDownloads(): void {
  // A poster leads to the request form, which goes before the fonts.
  if (/^(request$|report\/)/.test(location.pathname.slice(import.meta.env.BASE_URL.length))) {
    import('@/screens/orders/NewRequestScreen').then(loadFonts, loadFonts);
  } else {
    loadFonts();
  }
}
