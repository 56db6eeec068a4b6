export function vibrate(good: boolean): void {
  // Safari cannot vibrate, and Chrome logs an error until the page has been touched.
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) {
    navigator.vibrate(good ? 80 : [160, 120, 160]);
  }
}
