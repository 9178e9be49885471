import { writeFile } from 'node:fs/promises';

import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

import { getDevConfig } from '../dev/dev-config.js';
import { STAND_IN_VERIFIERS } from '../dev/stand-in-verifiers.js';
import { AppModule } from '../src/app.module.js';

const OUTPUT_FILE = new URL('../openapi.json', import.meta.url);

const rootModule = AppModule.register({ config: getDevConfig(), ...STAND_IN_VERIFIERS });

// Preview mode reads the routes without instantiating any provider.
const app = await NestFactory.create(rootModule, {
  preview: true,
  logger: ['error'],
});

const document = SwaggerModule.createDocument(
  app,
  new DocumentBuilder().setTitle('Verdue API').setVersion('1.0.0').addBearerAuth().build(),
  { operationIdFactory: (_controllerName, methodName) => methodName },
);

await writeFile(OUTPUT_FILE, `${JSON.stringify(document, null, 2)}\n`);
await app.close();
