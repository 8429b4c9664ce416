import { httpsCallable, type Functions } from 'firebase/functions';

import type { CallableName, CallableRequest, CallableResponses } from '@/domain/serverApi';

import type { ServerApi } from '../serverApi';
import { toCallableError } from './firebaseErrors';

export function createFirebaseServerApi(functions: Functions): ServerApi {
  return {
    async callFunction<Name extends CallableName>(name: Name, request: CallableRequest<Name>) {
      const call = httpsCallable<CallableRequest<Name>, CallableResponses[Name]>(functions, name);
      try {
        return (await call(request)).data;
      } catch (error) {
        throw toCallableError(error);
      }
    },
  };
}
