import { MAX_BODY_BYTES, MAX_NESTING_DEPTH } from '../../src/http/json-body.js';
import { it } from '../support/app-fixture.js';

const buildNestedJson = (depth: number) => '['.repeat(depth) + ']'.repeat(depth);

describe('error responses', () => {
  it('answers an unknown route with a code and a message', async ({ http }) => {
    const response = await http.get('/unknown');

    expect(response.status).toBe(404);
    expect(response.body).toEqual({ code: 'not_found', message: 'Cannot GET /unknown' });
  });

  it('includes the security headers', async ({ http }) => {
    const { headers } = await http.get('/unknown');

    expect(headers['x-content-type-options']).toBe('nosniff');
    expect(headers).not.toHaveProperty('x-powered-by');
  });
});

// Bodies are parsed before routing, so a 404 means that the body was accepted.
describe('request bodies', () => {
  it.for([
    { name: 'malformed JSON', body: '{"name":', status: 400, code: 'bad_request' },
    {
      name: 'nesting past the limit',
      body: buildNestedJson(MAX_NESTING_DEPTH + 1),
      status: 400,
      code: 'bad_request',
    },
    {
      name: 'a body past the size limit',
      body: ' '.repeat(MAX_BODY_BYTES + 1),
      status: 413,
      code: 'payload_too_large',
    },
    {
      name: 'nesting at the limit',
      body: buildNestedJson(MAX_NESTING_DEPTH),
      status: 404,
      code: 'not_found',
    },
    {
      name: 'brackets in a string',
      body: JSON.stringify([`"${'['.repeat(100)}`]),
      status: 404,
      code: 'not_found',
    },
  ])('answers $status to $name', async ({ body, status, code }, { http }) => {
    const response = await http.post('/unknown').type('json').send(body);

    expect(response.status).toBe(status);
    expect(response.body).toEqual({ code, message: expect.any(String) });
  });

  it.for([
    ['Content-Type', 'application/json; charset=utf-16'],
    ['Content-Encoding', 'gzip'],
  ])('answers 415 to %s: %s', async ([header, value], { http }) => {
    const response = await http.post('/unknown').type('json').set(header, value).send('{}');

    expect(response.status).toBe(415);
    expect(response.body.code).toBe('unsupported_media_type');
  });
});
