import type { ReactElement } from 'react';

import { useScreenSize } from '../../hooks/useScreenSize';
import { AppText } from './AppText';

export function Title({ children }: { children: string }): ReactElement {
  const { isShort } = useScreenSize();
  return (
    <AppText role="heading" variant={isShort ? 'compactTitle' : 'title'}>
      {children}
    </AppText>
  );
}
