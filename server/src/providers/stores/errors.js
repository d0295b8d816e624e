import { InputError } from '@dawnstall/domain/errors';

/** A proof of purchase that the store did not issue for this app's plan. */
export class InvalidReceiptError extends InputError {
  constructor(message) {
    super('receipt_invalid', message);
  }
}
