import type { ReactElement } from 'react';

import { NotFoundScreen } from '../src/components';

export default function NotFoundRoute(): ReactElement {
  return <NotFoundScreen title="Page not found" />;
}
