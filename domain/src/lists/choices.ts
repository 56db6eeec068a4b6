/** `urgency` is by priority, then due date. Orders with no due date sort last. */
export const ORDER_SORTS = ['newest', 'oldest', 'urgency', 'due'] as const;
export type OrderSort = (typeof ORDER_SORTS)[number];

export const ORDER_SOURCES = ['request', 'preventive'] as const;
