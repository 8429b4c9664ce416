/** `copied` and `downloaded` occur on the website, where a share sheet may not exist. */
export type ShareOutcome = 'shared' | 'dismissed' | 'copied' | 'downloaded';

export interface TextFile {
  fileName: string;
  mimeType: 'text/plain' | 'text/csv';
  content: string;
}

export interface ImageFile {
  fileName: string;
  base64Png: string;
}

export interface ShareService {
  shareText(message: string): Promise<ShareOutcome>;
  shareTextFile(file: TextFile): Promise<ShareOutcome>;
  shareImage(file: ImageFile): Promise<ShareOutcome>;
}
