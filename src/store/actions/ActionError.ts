export type ActionErrorCode =
  'notFound' | 'readOnly' | 'ownerOnly' | 'authorOnly' | 'invalidVisitDate' | 'lastGroup';

/** An action that the rules refuse. `code` selects the message that the user sees. */
export class ActionError extends Error {
  readonly code: ActionErrorCode;

  constructor(code: ActionErrorCode, message: string) {
    super(message);
    this.name = 'ActionError';
    this.code = code;
  }
}
