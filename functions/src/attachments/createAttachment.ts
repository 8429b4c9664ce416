import { formatPitchTime, getPitchTime } from '@/domain/pitchTime';
import type { AttachmentFormat } from '@/domain/serverApi';
import type { TeamSheet } from '@/domain/teamSheet';
import { formatTeamSheetText } from '@/domain/teamSheetText';

import type { MailAttachment } from '../sendMail';
import { renderCsv } from './csv';

interface Renderer {
  contentType: string;
  renderSheet(sheet: TeamSheet): Buffer | Promise<Buffer>;
}

const OFFICE_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument';

/** Document libraries and fonts load on first use, which keeps every function's cold start short. */
const RENDERERS: Record<AttachmentFormat, Renderer> = {
  pdf: {
    contentType: 'application/pdf',
    renderSheet: async (sheet) => (await import('./pdf')).renderPdf(sheet),
  },
  docx: {
    contentType: `${OFFICE_TYPE_PREFIX}.wordprocessingml.document`,
    renderSheet: async (sheet) => (await import('./docx')).renderDocx(sheet),
  },
  xlsx: {
    contentType: `${OFFICE_TYPE_PREFIX}.spreadsheetml.sheet`,
    renderSheet: async (sheet) => (await import('./xlsx')).renderXlsx(sheet),
  },
  csv: { contentType: 'text/csv; charset=utf-8', renderSheet: renderCsv },
  txt: {
    contentType: 'text/plain; charset=utf-8',
    renderSheet: (sheet) => Buffer.from(`${formatTeamSheetText(sheet, formatPitchTime(sheet))}\n`),
  },
};

export async function createAttachment(
  sheet: TeamSheet,
  format: AttachmentFormat,
): Promise<MailAttachment> {
  const { contentType, renderSheet } = RENDERERS[format];
  const day = getPitchTime(sheet).day.toLowerCase().replaceAll(' ', '-');
  return {
    filename: `team-sheet-${day}.${format}`,
    contentType,
    content: await renderSheet(sheet),
  };
}
