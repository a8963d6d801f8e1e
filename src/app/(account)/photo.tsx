import type { ReactElement } from 'react';

import { PhotoScreen } from '@/components/photo/PhotoScreen';

export default function PhotoRoute(): ReactElement {
  return <PhotoScreen />;
}
