import type { ShareService } from './shareService';

export function createShareService() {
  return {} as ShareService;
}
