import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { eq } from 'drizzle-orm';

import { type Database, InjectDatabase } from '../database/database.js';
import type { Session } from './auth.schemas.js';
import { type UserRow, userTable } from './user.table.js';

export type SessionUser = Pick<UserRow, 'id' | 'userCode'>;

@Injectable()
export class SessionService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly jwtService: JwtService,
  ) {}

  async createSession(user: SessionUser): Promise<Session> {
    const token = await this.jwtService.signAsync({ sub: user.id });

    return { token, userId: user.id, userCode: user.userCode };
  }

  /** Returns null when `token` is invalid or expired, or its account was deleted. */
  async findUser(token: string): Promise<SessionUser | null> {
    const claims = await this.jwtService.verifyAsync<{ sub: string }>(token).catch(() => null);
    if (!claims) {
      return null;
    }

    const [user] = await this.database
      .select({ id: userTable.id, userCode: userTable.userCode })
      .from(userTable)
      .where(eq(userTable.id, claims.sub));

    return user ?? null;
  }
}
