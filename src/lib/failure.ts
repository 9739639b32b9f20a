/** Why a file gives no route. */
export type FileFault =
  'notRouteFile' | 'onlyWaypoints' | 'noPositions' | 'onePoint' | 'noPoints' | 'brokenFile' | 'unsafeXml';

export type FailureCode =
  | FileFault
  | 'fileTooLarge'
  | 'fileUnavailable'
  | 'readFailed'
  | 'saveFailed'
  | 'missing'
  | 'damaged'
  | 'newerFormat'
  | 'notBackup'
  | 'brokenBackup'
  | 'unreachable'
  | 'busy'
  | 'badReply'
  | 'noRoadAtStart'
  | 'noRoad'
  | 'locationFailed'
  | 'stravaReconnect'
  | 'stravaTokenRejected'
  | 'stravaCodeRejected'
  | 'stravaBadApplication'
  | 'stravaScope'
  | 'stravaInactive'
  | 'stravaFull'
  | 'stravaRateLimit'
  | 'stravaNotFound'
  | 'cancelled';

/** Something that can go wrong in ordinary use. Each code has one message for the rider in the locale. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    cause?: unknown,
  ) {
    super(code, { cause });
    this.name = 'Failure';
  }
}

export const codeOf = (error: unknown): FailureCode | null => (error instanceof Failure ? error.code : null);

/** Runs `work`, and reports whatever it throws as `code` unless it is a Failure already. */
export async function failAs<T>(code: FailureCode, work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    throw error instanceof Failure ? error : new Failure(code, error);
  }
}
