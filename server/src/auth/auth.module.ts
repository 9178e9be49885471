import { createSecretKey } from 'node:crypto';

import { type DynamicModule, Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { JwtModule, type JwtModuleOptions } from '@nestjs/jwt';

import { AccountController } from './account.controller.js';
import { AccountService } from './account.service.js';
import type { AuthConfig } from './auth.config.js';
import { AuthController } from './auth.controller.js';
import { IDENTITY_PROVIDERS, type IdentityProviders } from './identity-provider.js';
import { SessionService } from './session.service.js';

const SESSION_LIFETIME = '90d';

function getJwtOptions(config: ConfigService<AuthConfig, true>): JwtModuleOptions {
  return {
    secret: createSecretKey(config.get<string>('SESSION_SECRET'), 'utf8'),
    signOptions: { algorithm: 'HS256', expiresIn: SESSION_LIFETIME },
    verifyOptions: { algorithms: ['HS256'] },
  };
}

/** Global, so that any controller can use `@RequireSession()`. */
@Module({})
export class AuthModule {
  static register(identityProviders: IdentityProviders): DynamicModule {
    return {
      module: AuthModule,
      global: true,
      imports: [JwtModule.registerAsync({ inject: [ConfigService], useFactory: getJwtOptions })],
      controllers: [AuthController, AccountController],
      providers: [
        { provide: IDENTITY_PROVIDERS, useValue: identityProviders },
        AccountService,
        SessionService,
      ],
      exports: [SessionService],
    };
  }
}
