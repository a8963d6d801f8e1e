import type { View } from 'react-native';

import type { Services } from '@/lib/services';

import { insertAiMark } from './aiMark';

export const SHARE_CARD_FILE_NAME = 'morrow-reveal.jpg';
const SHARE_CARD_SIZE_PX = { width: 1080, height: 1920 };

export async function shareCard(card: View, { sharing, fileCache }: Services): Promise<void> {
  const jpeg = await sharing.captureView(card, SHARE_CARD_SIZE_PX);
  const uri = await fileCache.writeFile(SHARE_CARD_FILE_NAME, insertAiMark(jpeg));
  await sharing.shareFile(uri, 'image/jpeg');
}
