import { Module } from '@nestjs/common';

import { InvitationController } from './invitation.controller.js';
import { InvitationService } from './invitation.service.js';
import { MemberController } from './member.controller.js';
import { MemberService } from './member.service.js';

@Module({
  controllers: [InvitationController, MemberController],
  providers: [InvitationService, MemberService],
})
export class SharingModule {}
