import type { DynamicModule, NestApplicationOptions } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';

import type { HttpConfig } from './http/http.config.js';
import { createJsonBodyParser } from './http/json-body.js';

export async function createApp(
  rootModule: DynamicModule,
  nestOptions: NestApplicationOptions,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(rootModule, {
    ...nestOptions,
    abortOnError: false,
    bodyParser: false,
  });
  const config = app.get<ConfigService<HttpConfig, true>>(ConfigService);

  app.set('trust proxy', config.get('TRUSTED_PROXY_COUNT'));
  app.useSecurityHeaders();
  app.use(createJsonBodyParser());

  return app;
}
