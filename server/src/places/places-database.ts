import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';

import type { DatabaseConfig } from '../database/database.config.js';
import { connectDatabase, type Database } from '../database/database.js';
import type { PlacesConfig } from './places.config.js';

/** A separate pool with a statement timeout, so that slow anonymous searches cannot block sync. */
@Injectable()
export class PlacesDatabase implements OnApplicationShutdown {
  readonly database: Database;

  constructor(config: ConfigService<DatabaseConfig & PlacesConfig, true>) {
    this.database = connectDatabase(config.get('DATABASE_URL'), {
      max: config.get('DATABASE_POOL_SIZE'),
      statement_timeout: config.get('PLACE_SEARCH_TIMEOUT_MS'),
    });
  }

  async onApplicationShutdown(): Promise<void> {
    await this.database.$client.end();
  }
}
