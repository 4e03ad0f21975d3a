import { type CanActivate, createParamDecorator, type ExecutionContext, Injectable, SetMetadata } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../common/api-error.js';
import { type Principal, SessionService } from './session.service.js';

type AuthenticatedRequest = FastifyRequest & { principal: Principal };

const IS_PUBLIC = Symbol('IS_PUBLIC');

/** Exempts a controller or handler from the global `BearerGuard`. */
export const Public = () => SetMetadata(IS_PUBLIC, true);

export const CurrentPrincipal = createParamDecorator(
  (_data: unknown, context: ExecutionContext) => context.switchToHttp().getRequest<AuthenticatedRequest>().principal,
);

@Injectable()
export class BearerGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessionService: SessionService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.getAllAndOverride<boolean>(IS_PUBLIC, [context.getHandler(), context.getClass()])) return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const accessToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!accessToken) throw new ApiError('unauthorized', 'Expected the header "Authorization: Bearer <accessToken>"');
    request.principal = await this.sessionService.authenticateToken(accessToken);
    return true;
  }
}
