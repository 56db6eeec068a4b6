const ADDRESS = /^(?:(https?):\/\/)?([^\s/?#@]+)(?:[/?#]\S*)?$/i;

/**
 * The server addresses that typed or pasted text may mean, the safer first. A link to any page of
 * the web app works too.
 */
export function serverCandidates(text: string): string[] {
  const [, scheme, host] = ADDRESS.exec(text.trim()) ?? [];
  const schemes = scheme ? [scheme] : ['https', 'http'];
  return host ? schemes.map(each => `${each}://${host}`.toLowerCase()) : [];
}
