export const at = (order: {id: string}, rest = '') => `/workorders/${order.id}${rest}`;
