import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { ApiError, invalid } from '../apiError';
import { FileStoreUnavailableError } from '../files/fileStore';

export const BODY_LIMIT_BYTES = 64 * 1024;

/** The system's code for a full disk, and PostgreSQL's. */
const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
/** Network faults, then PostgreSQL's codes for a lost connection, a shutdown, too many clients and read-only. */
const OUTAGE_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|08...|57P0.|53300|25006)$/;
/** The `pg` driver gives these no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|timeout expired|Query read timeout|Client .* not queryable)/;

type CodedError = Error & { code?: string };

const causesOf = (error: unknown): CodedError[] => (error instanceof Error ? [error, ...causesOf(error.cause)] : []);

const isOutage = (error: CodedError) =>
  error instanceof FileStoreUnavailableError ||
  OUTAGE_CODE.test(error.code ?? '') ||
  OUTAGE_MESSAGE.test(error.message);

/** The first message for each top-level field. A fault in the whole value goes under `whole`. */
function fieldsOf(issues: { field: PropertyKey | undefined; message: string }[], whole: string) {
  const fields = new Map<string, string>();
  for (const { field, message } of issues) {
    const name = String(field || whole);
    if (!fields.has(name)) fields.set(name, message);
  }
  return Object.fromEntries(fields);
}

function fromFastify({ validation, validationContext = 'body', statusCode = 500, code, message }: FastifyError) {
  if (validation) {
    const issues = validation.map((issue) => ({
      field: issue.instancePath.split('/')[1],
      message: issue.message ?? '',
    }));
    return invalid(fieldsOf(issues, validationContext));
  }
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(413, 'too_large', `A request can be at most ${BODY_LIMIT_BYTES / 1024} KiB`);
  }
  if (statusCode === 413) return new ApiError(413, 'too_large', 'That is too large to send');
  if (statusCode === 415) return new ApiError(415, 'wrong_type', 'This address does not take that kind of content');
  return statusCode >= 400 && statusCode < 500 ? new ApiError(statusCode, 'invalid', message) : undefined;
}

/** What a client is told of any error. Nothing of an unexpected one's own text is passed on. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) {
    const issues = error.issues.map(({ path, message }) => ({ field: path[0], message }));
    return invalid(fieldsOf(issues, 'body'));
  }
  const refusal = error instanceof Error && fromFastify(error as FastifyError);
  if (refusal) return refusal;

  const causes = causesOf(error);
  if (causes.some(({ code = '' }) => DISK_FULL.test(code))) {
    return new ApiError(507, 'storage_full', 'The server has run out of space, so that was not saved. Try again later');
  }
  if (causes.some(isOutage)) {
    const outage = new ApiError(503, 'unavailable', 'The service is unavailable for a moment. Try again shortly');
    outage.headers['retry-after'] = '5';
    return outage;
  }
  return new ApiError(500, 'server_error', 'Something went wrong on our side. Try again');
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, fields, headers } = toApiError(error);
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  // Sent as text, so that a route's own response schemas and content type do not apply.
  void reply
    .code(status)
    .headers({ ...headers, 'cache-control': 'no-store' })
    .type('application/json; charset=utf-8')
    .send(JSON.stringify({ code, message, fields }));
}
