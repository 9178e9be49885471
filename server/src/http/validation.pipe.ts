import { HttpStatus, StandardSchemaValidationPipe } from '@nestjs/common';

import { ApiException } from './api-exception.js';

/** Validates `@Body({ schema })`, `@Query({ schema })` and `@Param({ schema })` arguments. */
export class ValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      maxErrorMessagesLength: 1_000,
      exceptionFactory: (issues) =>
        new ApiException(
          HttpStatus.BAD_REQUEST,
          'validation_failed',
          this.formatIssueMessages(issues).join('; '),
        ),
    });
  }
}
