import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { minutes, ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';

import { ApiExceptionFilter } from './api-exception.filter.js';
import type { HttpConfig } from './http.config.js';
import { ValidationPipe } from './validation.pipe.js';

/** Applies rate limiting, validation and the error format to every route. */
@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [ConfigService],
      useFactory: (config: ConfigService<HttpConfig, true>) => ({
        errorMessage: 'Too many requests; retry after the interval in the Retry-After header',
        throttlers: [
          { ttl: minutes(1), limit: config.get('RATE_LIMIT_PER_MINUTE', { infer: true }) },
        ],
      }),
    }),
  ],
  providers: [
    { provide: APP_GUARD, useClass: ThrottlerGuard },
    { provide: APP_PIPE, useValue: new ValidationPipe() },
    { provide: APP_FILTER, useClass: ApiExceptionFilter },
  ],
})
export class HttpModule {}
