/** Null on a phone: its code scanner reads the live picture alone. */
export const readLabelPhoto: ((onChosen: () => void) => Promise<string[] | 'cancelled'>) | null =
  null;
