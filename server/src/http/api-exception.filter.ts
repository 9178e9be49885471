import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type { Response } from 'express';

import { unwrapQueryError } from '../database/database-errors.js';
import { type ApiError, ApiException } from './api-exception.js';

/** Answers every failure with `{ code, message }`. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiExceptionFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const exception = this.convertError(error);
    const body: ApiError = { code: exception.code, message: exception.message };

    host.switchToHttp().getResponse<Response>().status(exception.getStatus()).json(body);
  }

  private convertError(error: unknown): ApiException {
    if (error instanceof ApiException) {
      return error;
    }

    if (error instanceof HttpException) {
      const status = error.getStatus();

      return new ApiException(status, HttpStatus[status].toLowerCase(), error.message);
    }

    // Only the stack: the other properties of a database error can hold row values.
    const cause = unwrapQueryError(error);
    this.logger.error(cause instanceof Error ? cause.stack : cause);

    return new ApiException(
      HttpStatus.INTERNAL_SERVER_ERROR,
      'internal_server_error',
      'Internal server error',
    );
  }
}
