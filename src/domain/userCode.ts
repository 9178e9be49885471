const USER_CODE_PATTERN = /^[A-Z2-9]{8}$/;
const SEPARATORS = /[\s\-\u2010-\u2015]/g;
const BLOCK_LENGTH = 4;

/** Ignores case, spaces and dashes. Returns null when `text` is not a user code. */
export function parseUserCode(text: string): string | null {
  const userCode = text.replace(SEPARATORS, '').toUpperCase();

  return USER_CODE_PATTERN.test(userCode) ? userCode : null;
}

export function formatUserCode(userCode: string): string {
  return `${userCode.slice(0, BLOCK_LENGTH)} ${userCode.slice(BLOCK_LENGTH)}`;
}
