// The first import of `start.tsx`. The app's code has come by then, and the network would stand idle
// for as long as that takes to run.

function loadFonts(): void {
  for (const font of ['Lato-Bold', 'Lato-Black']) {
    document.fonts.load(`1em ${font}`).catch(() => undefined);
  }
}

// A poster leads to the request form, which goes before the fonts.
if (/^(request$|report\/)/.test(location.pathname.slice(import.meta.env.BASE_URL.length))) {
  import('@/screens/orders/NewRequestScreen').then(loadFonts, loadFonts);
} else {
  loadFonts();
}
