import { INPUT_ERROR_CODES } from '../domain/inputs';
import { i18n } from '.';

/** Translates the issue message of a schema in `domain/inputs`. */
export function formatInputError(message: string | undefined): string | undefined {
  const code = INPUT_ERROR_CODES.find((errorCode) => errorCode === message);

  return code ? i18n.t(`common.inputErrors.${code}`) : message;
}
