import type { Response } from 'express';

/** Thrown by a handler to answer with `status` and a JSON `body`. */
export class HttpError extends Error {
  readonly status: number;
  readonly body: object;

  constructor(status: number, body: object) {
    super(`HTTP ${status}: ${JSON.stringify(body)}`);
    this.status = status;
    this.body = body;
  }
}

/** The host behind presigned URLs answers in XML. */
export function sendFileHostError(response: Response, status: number, code: string): void {
  response.status(status).type('xml').send(`<Error><Code>${code}</Code></Error>`);
}
