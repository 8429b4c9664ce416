import { showToast } from '@/components/toast';
import { formatKickoff, toCalendarDate } from '@/domain/dates';
import type { MatchInput } from '@/domain/records';
import { buildTeamSheet } from '@/domain/teamSheet';
import { formatTeamSheetText } from '@/domain/teamSheetText';
import type { ShareOutcome, TextFile } from '@/services/shareService';
import { useApp } from '@/store/appContext';
import { selectLinkUrl } from '@/store/links';

/** Resolves with false when the user dismissed the share sheet or sharing failed. */
async function reportOutcome(request: Promise<ShareOutcome>): Promise<boolean> {
  try {
    const outcome = await request;
    if (outcome === 'copied') showToast({ message: 'Copied. Paste it into your chat.' });
    if (outcome === 'downloaded') showToast({ message: 'Saved to your downloads.' });
    return outcome !== 'dismissed';
  } catch {
    showToast({ message: 'Couldn’t share that. Please try again.', isError: true });
    return false;
  }
}

function getFileName(match: MatchInput, extension: string): string {
  return `team-sheet-${toCalendarDate(match.kickoff)}.${extension}`;
}

/** Each function shows its own toast, never rejects, and resolves with whether it shared. */
export function useShare() {
  const { services, database } = useApp();

  function formatMatchText(match: MatchInput): string {
    const state = database.getState();
    return formatTeamSheetText(
      buildTeamSheet(match, state.players, state.teamStyles),
      formatKickoff(match.kickoff, services.getNow()),
      selectLinkUrl(state, match.id, services.websiteUrl),
    );
  }

  const shareText = (message: string) => reportOutcome(services.share.shareText(message));
  const shareTextFile = (file: TextFile) => reportOutcome(services.share.shareTextFile(file));

  return {
    shareText,
    shareTextFile,
    shareTeamSheet: (match: MatchInput) => shareText(formatMatchText(match)),
    shareTeamSheetFile: (match: MatchInput) =>
      shareTextFile({
        fileName: getFileName(match, 'txt'),
        mimeType: 'text/plain',
        content: `${formatMatchText(match)}\n`,
      }),
    shareTeamSheetImage: (match: MatchInput, base64Png: string) =>
      reportOutcome(services.share.shareImage({ fileName: getFileName(match, 'png'), base64Png })),
  };
}
