import * as z from 'zod';

import { deviceIdSchema, visitorReplySchema, type VisitorReply } from '@/domain/publicApi';

const STORAGE_KEY = 'evensides.visitor';

const visitorSchema = z.object({
  deviceId: deviceIdSchema,
  /** Prefills the name on the next match, and reveals that the organiser removed this reply. */
  lastReply: visitorReplySchema.extend({ slug: z.string() }).optional(),
});

type Visitor = z.infer<typeof visitorSchema>;

/** `crypto.randomUUID` is missing on plain HTTP, which a phone uses to reach a development server. */
function createDeviceId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Serves until the first reply is stored, and for the whole visit when storage is blocked. */
let unstoredVisitor: Visitor = { deviceId: createDeviceId() };

export function readVisitor(): Visitor {
  try {
    return visitorSchema.parse(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? ''));
  } catch {
    return unstoredVisitor;
  }
}

function writeVisitor(visitor: Visitor): void {
  try {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(visitor));
  } catch {
    unstoredVisitor = visitor;
  }
}

/** Stores the id before a reply is sent, so that it survives a lost response and a reload. */
export function persistDeviceId(): string {
  const visitor = readVisitor();
  writeVisitor(visitor);
  return visitor.deviceId;
}

export function rememberReply(slug: string, reply: VisitorReply): void {
  writeVisitor({ ...readVisitor(), lastReply: { ...reply, slug } });
}
