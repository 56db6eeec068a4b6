const NOT_ALLOWED = 'Action not allowed in this state.';

export interface ErrorDetail {
  reason?: string;
  fields?: Record<string, string>;
}

/** A request that a rule turns down. It travels as `{code, message, reason?, fields?}`. */
export class DomainError extends Error {
  readonly status: number;
  readonly code: string;
  readonly reason?: string;
  readonly fields?: Record<string, string>;

  constructor(status: number, code: string, message: string, detail: ErrorDetail = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.reason = detail.reason;
    this.fields = detail.fields;
  }
}

export const notAllowed = (reason: string): DomainError =>
  new DomainError(409, 'not_allowed', NOT_ALLOWED, {reason});

export const forbidden = (message: string): DomainError =>
  new DomainError(403, 'forbidden', message);

export const notFound = (what: string): DomainError =>
  new DomainError(404, 'not_found', `This ${what} does not exist, or you may not see it.`);

export const taken = (field: string, message: string): DomainError =>
  new DomainError(409, 'taken', message, {fields: {[field]: message}});

export const unmet = (field: string, message: string): DomainError =>
  new DomainError(422, 'unmet', message, {fields: {[field]: message}});
