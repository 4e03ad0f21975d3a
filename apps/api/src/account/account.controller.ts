import { Body, Controller, Delete, Get, Header, HttpCode, HttpStatus, Post, UseGuards } from '@nestjs/common';
import { ApiBearerAuth, ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { ThrottlerGuard } from '@nestjs/throttler';
import { CurrentPrincipal } from '../auth/bearer.guard.js';
import type { Principal } from '../auth/session.service.js';
import {
  type Account,
  accountSchema,
  type ChangePasswordRequest,
  changePasswordRequestSchema,
  type CreateRecoveryCodeRequest,
  createRecoveryCodeRequestSchema,
  type RecoveryCodeResponse,
  recoveryCodeResponseSchema,
} from './account.schemas.js';
import { AccountService } from './account.service.js';

@ApiBearerAuth()
@Controller('account')
export class AccountController {
  constructor(private readonly accountService: AccountService) {}

  @Get()
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ standardSchema: accountSchema })
  getAccount(@CurrentPrincipal() { userId }: Principal): Promise<Account> {
    return this.accountService.getAccount(userId);
  }

  @Post('password')
  @UseGuards(ThrottlerGuard)
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  changePassword(
    @CurrentPrincipal() principal: Principal,
    @Body({ schema: changePasswordRequestSchema }) body: ChangePasswordRequest,
  ): Promise<void> {
    return this.accountService.changePassword(principal, body);
  }

  @Post('recovery-code')
  @UseGuards(ThrottlerGuard)
  @ApiCreatedResponse({ standardSchema: recoveryCodeResponseSchema })
  async createRecoveryCode(
    @CurrentPrincipal() { userId }: Principal,
    @Body({ schema: createRecoveryCodeRequestSchema }) body: CreateRecoveryCodeRequest,
  ): Promise<RecoveryCodeResponse> {
    return { recoveryCode: await this.accountService.createRecoveryCode(userId, body.currentPassword) };
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteAccount(@CurrentPrincipal() { userId }: Principal): Promise<void> {
    return this.accountService.deleteAccount(userId);
  }
}
