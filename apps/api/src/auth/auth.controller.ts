import { Body, Controller, Get, HttpCode, HttpStatus, Post, UseGuards } from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { ThrottlerGuard } from '@nestjs/throttler';
import {
  type AuthProvider,
  authProviderSchema,
  type Credentials,
  loginRequestSchema,
  type ProviderSignInRequest,
  providerSignInRequestSchema,
  type RecoverRequest,
  recoverRequestSchema,
  type RefreshRequest,
  refreshRequestSchema,
  type RefreshResponse,
  refreshResponseSchema,
  type Session,
  sessionSchema,
  signUpRequestSchema,
} from './auth.schemas.js';
import { Public } from './bearer.guard.js';
import { PasswordService } from './password.service.js';
import { ProviderService } from './provider.service.js';
import { SessionService } from './session.service.js';

@Public()
@Controller('auth')
export class AuthController {
  constructor(
    private readonly passwordService: PasswordService,
    private readonly providerService: ProviderService,
    private readonly sessionService: SessionService,
  ) {}

  @Post('signup')
  @UseGuards(ThrottlerGuard)
  @ApiCreatedResponse({ standardSchema: sessionSchema })
  signUp(@Body({ schema: signUpRequestSchema }) body: Credentials): Promise<Session> {
    return this.passwordService.signUp(body);
  }

  @Post('login')
  @UseGuards(ThrottlerGuard)
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: sessionSchema })
  signIn(@Body({ schema: loginRequestSchema }) body: Credentials): Promise<Session> {
    return this.passwordService.signIn(body);
  }

  @Post('recover')
  @UseGuards(ThrottlerGuard)
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: sessionSchema })
  recoverAccount(@Body({ schema: recoverRequestSchema }) body: RecoverRequest): Promise<Session> {
    return this.passwordService.recoverAccount(body);
  }

  @Get('providers')
  @ApiOkResponse({ standardSchema: authProviderSchema.array() })
  listProviders(): AuthProvider[] {
    return this.providerService.listProviders();
  }

  @Post('provider')
  @UseGuards(ThrottlerGuard)
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: sessionSchema })
  signInWithProvider(@Body({ schema: providerSignInRequestSchema }) body: ProviderSignInRequest): Promise<Session> {
    return this.providerService.signIn(body);
  }

  @Post('refresh')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: refreshResponseSchema })
  refreshSession(@Body({ schema: refreshRequestSchema }) body: RefreshRequest): Promise<RefreshResponse> {
    return this.sessionService.refreshSession(body.refreshToken);
  }

  @Post('logout')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  signOut(@Body({ schema: refreshRequestSchema }) body: RefreshRequest): Promise<void> {
    return this.sessionService.revokeSession(body.refreshToken);
  }
}
