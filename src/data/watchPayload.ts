import { z } from 'zod';

import type { EntryMessage } from '../domain/watchMessages';
import { parseJson } from './json';
import { recordingFields } from './schemas';

const addressSchema = z.object({ messageId: z.string().min(1) });

const entryMessageSchema: z.ZodType<EntryMessage> = addressSchema.extend({
  type: z.literal('entry'),
  ...recordingFields,
});

/** A malformed payload has no `message`, but may still have a `messageId` to answer. */
export function parseWatchPayload(payload: string): { messageId?: string; message?: EntryMessage } {
  const json = parseJson(payload);
  return {
    messageId: addressSchema.safeParse(json).data?.messageId,
    message: entryMessageSchema.safeParse(json).data,
  };
}
