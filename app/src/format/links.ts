/** The sentence's own punctuation stays outside an address, and brackets count only in pairs. */
const ADDRESS =
  /(\bhttps?:\/\/(?:[^\s<>"“”()]|\([^\s()]*\))*(?:[^\s<>"“”().,;:!?'’\]]|\([^\s()]*\)))/i;

/** Text and web addresses in turn, starting with text. */
export const splitAtLinks = (text: string): string[] => text.split(ADDRESS);
