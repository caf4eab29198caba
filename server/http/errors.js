import { z } from 'zod';

/** A refusal that the caller is told about as `{ error: { code, message }, ...extra }`. */
export class HttpError extends Error {
  constructor(status, code, message, extra = {}) {
    super(message);
    this.statusCode = status;
    this.code = code;
    this.extra = extra;
  }
}

export const errorSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

const badJson = () => new HttpError(400, 'bad_json', 'The request body is not valid JSON.');

const FRAMEWORK_REFUSALS = {
  FST_ERR_CTP_INVALID_JSON_BODY: badJson,
  FST_ERR_CTP_EMPTY_JSON_BODY: badJson,
  FST_ERR_CTP_BODY_TOO_LARGE: ({ routeOptions }) =>
    new HttpError(413, 'too_large', `The request body is over ${sizeText(routeOptions.bodyLimit)} unpacked.`),
  FST_CP_ERR_INVALID_CONTENT: () => new HttpError(400, 'bad_encoding', 'The request body is not valid gzip.'),
  FST_CP_ERR_INVALID_CONTENT_ENCODING: () =>
    new HttpError(415, 'bad_encoding', 'The request body must be plain or gzip.'),
  FST_ERR_CTP_INVALID_MEDIA_TYPE: () =>
    new HttpError(415, 'bad_content_type', 'This call does not accept that Content-Type.'),
};

const sizeText = (bytes) => (bytes >= 2 ** 20 ? `${bytes / 2 ** 20} MB` : `${bytes / 2 ** 10} kB`);

/** What to tell the caller about `error`. A fault of ours is logged and gives nothing away. */
export function refusalFor(error, request) {
  if (error instanceof HttpError) {
    if (error.cause) request.log.error({ err: error.cause }, error.code);
    return error;
  }
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return new HttpError(400, 'invalid', `${field}: ${message}`);
  }
  if (error.code in FRAMEWORK_REFUSALS) return FRAMEWORK_REFUSALS[error.code](request);
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'bad_request', error.message);
  }
  request.log.error({ err: error }, 'request failed');
  return new HttpError(500, 'server_error', 'Something went wrong on the server. Try again.');
}

export function sendError(error, request, reply) {
  const { statusCode, code, message, extra } = refusalFor(error, request);
  return reply
    .code(statusCode)
    .type('application/json')
    .send(JSON.stringify({ error: { code, message }, ...extra }));
}
