import { translate, type FailureReason, type TranslationParameters } from '@/src/i18n/translate';
import type { GatedAction } from '@/src/types/entitlement';

import { getErrorMessage } from './serviceErrors';

/** A command was refused or failed, and changed nothing. `reason` selects the message for the user. */
export class CommandError extends Error {
  constructor(
    readonly reason: FailureReason,
    readonly parameters: TranslationParameters = {},
  ) {
    super(`Command failed: reason=${reason}, parameters=${JSON.stringify(parameters)}`);
  }
}

/** A command needs Premium. The UI opens the Paywall and repeats the command after a purchase. */
export class LockedActionError extends Error {
  constructor(readonly action: GatedAction) {
    super(`Command requires Premium: action=${action}`);
  }
}

/** A rejection handler that rethrows a device error as a `CommandError` with the error's message as `cause`. */
export function createFailureHandler(reason: FailureReason): (error: unknown) => never {
  return (error) => {
    throw new CommandError(reason, { cause: getErrorMessage(error) });
  };
}

/** The message for the user. */
export function describeFailure(error: unknown): string {
  return error instanceof CommandError
    ? translate(`failures.${error.reason}`, error.parameters)
    : translate('failures.unexpected', { cause: getErrorMessage(error) });
}
