import {
  ServerError,
  type CallableName,
  type CallableRequest,
  type CallableResponses,
} from '@/domain/serverApi';

export interface ServerApi {
  /** Calls a Cloud Function as the signed-in user. Rejects with `ServerError`. */
  callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponses[Name]>;
}

export function createUnavailableError(): ServerError {
  return new ServerError('unavailable', 'Needs connection');
}
