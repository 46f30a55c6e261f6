import type { ReactElement } from 'react';

import { Icon } from './Icon';

export function Chevron(): ReactElement {
  return <Icon name="forward" color="textMuted" size={16} />;
}
