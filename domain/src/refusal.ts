const NOT_ALLOWED = 'Action not allowed in this state.';

export interface RefusalDetail {
  reason?: string;
  fields?: Record<string, string>;
}

/** A request that a rule turns down. It travels as `{code, message, reason?, fields?}`. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly reason?: string;
  readonly fields?: Record<string, string>;

  constructor(status: number, code: string, message: string, detail: RefusalDetail = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.reason = detail.reason;
    this.fields = detail.fields;
  }
}

export const notAllowed = (reason: string): Refusal =>
  new Refusal(409, 'not_allowed', NOT_ALLOWED, {reason});

export const forbidden = (message: string): Refusal => new Refusal(403, 'forbidden', message);

export const notFound = (what: string): Refusal =>
  new Refusal(404, 'not_found', `This ${what} does not exist, or you may not see it.`);

export const taken = (field: string, message: string): Refusal =>
  new Refusal(409, 'taken', message, {fields: {[field]: message}});

export const unmet = (field: string, message: string): Refusal =>
  new Refusal(422, 'unmet', message, {fields: {[field]: message}});
