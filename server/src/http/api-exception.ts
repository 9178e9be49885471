import { HttpException, type HttpStatus } from '@nestjs/common';
import { ApiDefaultResponse } from '@nestjs/swagger';
import { z } from 'zod';

export const apiErrorSchema = z
  .object({ code: z.string(), message: z.string() })
  .meta({ id: 'ApiError' });

export type ApiError = z.infer<typeof apiErrorSchema>;

/** A failure with a stable snake_case `code` that clients branch on. */
export class ApiException extends HttpException {
  constructor(
    status: HttpStatus,
    readonly code: string,
    message: string,
  ) {
    super(message, status);
  }
}

/** Documents the error body for every route of a controller. */
export const ApiErrorResponse = (): ClassDecorator =>
  ApiDefaultResponse({ description: 'The request failed.', standardSchema: apiErrorSchema });
