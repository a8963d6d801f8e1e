import type { View } from 'react-native';

import type { Session } from '@/lib/auth/sessionStore';
import type { Services } from '@/lib/services';

import { insertAiMark } from './aiMark';

export const SHARE_CARD_FILE_NAME = 'morrow-reveal.jpg';
const SHARE_CARD_SIZE_PX = { width: 1080, height: 1920 };

/** Returns the URI of the JPEG to share. */
export async function writeShareCard(
  card: View,
  session: Session,
  { sharing, fileCache }: Services,
): Promise<string> {
  const jpeg = await sharing.captureView(card, SHARE_CARD_SIZE_PX);
  if (!session.isActive()) {
    throw new Error('The session ended while the card was being captured.');
  }
  return fileCache.writeFile(SHARE_CARD_FILE_NAME, insertAiMark(jpeg));
}
