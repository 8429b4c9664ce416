import { useRef } from 'react';

import { openSheet } from '@/components/sheetStack';
import { useApp } from '@/store/appContext';
import { findWarningsForSave } from '@/store/saveWarnings';

import { SaveWarningSheet, type SaveRequest } from './SaveWarningSheet';

/**
 * Returns a function that saves a match at once when the edit introduces no warning, and otherwise
 * opens the warning sheet. It resolves when the match is saved or the sheet has opened.
 */
export function useSaveWarnings(): (request: SaveRequest) => Promise<void> {
  const { services, database } = useApp();
  const isSheetOpenRef = useRef(false);

  return async function saveWithWarnings(request) {
    if (isSheetOpenRef.current) return;
    const warnings = findWarningsForSave(database.getState(), request.match, services.getNow());
    if (warnings.length === 0) return request.onSave(request.match);
    isSheetOpenRef.current = true;
    openSheet(
      (close) => <SaveWarningSheet {...request} onClose={close} />,
      () => (isSheetOpenRef.current = false),
    );
  };
}
