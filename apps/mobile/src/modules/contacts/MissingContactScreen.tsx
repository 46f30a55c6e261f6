import type { ReactElement } from 'react';

import { useSyncControls, useSyncStatus } from '../../sync';
import { MissingDocumentScreen } from '../organization/MissingDocumentScreen';

export function MissingContactScreen(): ReactElement {
  const status = useSyncStatus();
  const { retry } = useSyncControls();
  return <MissingDocumentScreen subject="Contact" status={status} onRetry={retry} />;
}
