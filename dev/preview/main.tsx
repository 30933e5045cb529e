import { createRoot } from 'react-dom/client';

import { App } from '@/App';

import { createPreviewDependencies } from '../standIns/dependencies';

createRoot(document.getElementById('root') as HTMLElement).render(
  <App dependencies={createPreviewDependencies()} />,
);
