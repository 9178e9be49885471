import { Controller, Get, HttpStatus } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { type Database, InjectDatabase } from '../database/database.js';
import { ApiErrorResponse, ApiException } from '../http/api-exception.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller('health')
@ApiErrorResponse()
@SkipThrottle()
export class HealthController {
  constructor(@InjectDatabase() private readonly database: Database) {}

  @Get()
  @ApiOkResponse({ standardSchema: healthSchema })
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    try {
      await this.database.execute(sql`SELECT 1`);
    } catch {
      throw new ApiException(
        HttpStatus.SERVICE_UNAVAILABLE,
        'database_unavailable',
        'PostgreSQL is unreachable',
      );
    }

    return { status: 'ok' };
  }
}
