import type { CallableName, CallableRequest, CallableResponses } from '@/domain/serverApi';

export interface ServerApi {
  /** Calls a Cloud Function as the signed-in user. Rejects with `ServerError`. */
  callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponses[Name]>;
}
