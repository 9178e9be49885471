import { type DynamicModule, Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';

import { AuthModule } from './auth/auth.module.js';
import type { IdentityProviders } from './auth/identity-provider.js';
import type { AppConfig } from './config/app.config.js';
import { DatabaseModule } from './database/database.module.js';
import { HealthModule } from './health/health.module.js';
import { HttpModule } from './http/http.module.js';
import { PlacesModule } from './places/places.module.js';
import { SharingModule } from './sharing/sharing.module.js';
import type { ReceiptVerifiers } from './subscription/receipt-verifier.js';
import { SubscriptionModule } from './subscription/subscription.module.js';
import { SyncModule } from './sync/sync.module.js';

export interface Verifiers {
  identityProviders: IdentityProviders;
  receiptVerifiers: ReceiptVerifiers;
}

/** Everything that differs between the production, development and test entry points. */
export interface AppOptions extends Verifiers {
  config: AppConfig;
}

@Module({})
export class AppModule {
  static register({ config, identityProviders, receiptVerifiers }: AppOptions): DynamicModule {
    return {
      module: AppModule,
      imports: [
        ConfigModule.forRoot({
          isGlobal: true,
          ignoreEnvFile: true,
          skipProcessEnv: true,
          load: [() => config],
        }),
        DatabaseModule,
        HttpModule,
        HealthModule,
        PlacesModule,
        AuthModule.register(identityProviders),
        SubscriptionModule.register(receiptVerifiers),
        SyncModule,
        SharingModule,
      ],
    };
  }
}
