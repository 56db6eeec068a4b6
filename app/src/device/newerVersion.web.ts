/** If the server now has another web app than the one in this tab, gives the way to load it. */
export async function findNewerVersion(): Promise<(() => void) | undefined> {
  const running = document.querySelector('script[type=module][src]')?.getAttribute('src') ?? '';
  const page = await fetch('/app/', {cache: 'no-cache'})
    .then(reply => reply.text())
    .catch(() => '');
  return page.includes('/app/assets/') && !page.includes(running)
    ? () => location.reload()
    : undefined;
}
