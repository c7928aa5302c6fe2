import { NewerSchemaError } from '../../db/database';
import { t } from '../../i18n/translate';

/** An expected failure. `message` is technical; `reason` is what the user reads. */
export class ExplainedError extends Error {
  readonly reason: string;

  constructor(message: string, reason: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

/** Returns the reason to show the user. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof ExplainedError) return error.reason;
  if (error instanceof NewerSchemaError) return t('errors.newerSchema');
  // Drizzle's own message is the SQL with its parameters; SQLite's reason is the cause.
  if (error.cause !== undefined) return describeError(error.cause);
  return /disk is full|no space left/i.test(error.message)
    ? t('errors.storageFull')
    : error.message;
}
