/** What became of a preventive order. One that is unfinished after its due date is late. */
export const OUTCOMES = ['onTime', 'late', 'cancelled', 'notDueYet'] as const;
export type Outcome = (typeof OUTCOMES)[number];
