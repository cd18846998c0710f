/** A refusal whose message is fit to show. `fields` maps each field at fault to its own message. */
export class ApiError extends Error {
  readonly headers: Record<string, string> = {};

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export const invalid = (fields: Record<string, string>) =>
  new ApiError(400, 'invalid', Object.values(fields)[0] ?? 'That request is not valid', fields);

/** Also the answer for what belongs to someone else, so that its existence stays private. */
export const notFound = (message = 'Not found') => new ApiError(404, 'not_found', message);

export const conflict = (code: string, message: string) => new ApiError(409, code, message);
