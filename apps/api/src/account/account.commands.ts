import { emailSchema } from '../auth/auth.schemas.js';
import type { OperatorCommand } from '../operator/operator-command.js';
import { AccountService } from './account.service.js';

export const accountCommands: OperatorCommand[] = [
  {
    name: 'create-recovery-code',
    argumentNames: ['email'],
    description: 'Print a single-use recovery code, which replaces any earlier one',
    async run(context, [emailArgument]) {
      const { data: email } = emailSchema.safeParse(emailArgument);
      if (!email) throw new Error(`Expected an email address, received "${emailArgument}"`);
      return context.get(AccountService).createRecoveryCodeAsOperator(email);
    },
  },
];
