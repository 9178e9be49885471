import { Global, Module, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';

import type { DatabaseConfig } from './database.config.js';
import { connectDatabase, DATABASE, type Database, InjectDatabase } from './database.js';

@Global()
@Module({
  providers: [
    {
      provide: DATABASE,
      inject: [ConfigService],
      useFactory: (config: ConfigService<DatabaseConfig, true>) =>
        connectDatabase(config.get('DATABASE_URL'), { max: config.get('DATABASE_POOL_SIZE') }),
    },
  ],
  exports: [DATABASE],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async onApplicationShutdown(): Promise<void> {
    await this.database.$client.end();
  }
}
