import { createRoot } from 'react-dom/client';

import { App } from '@/App';

import { createPreviewDependencies } from '../standIns/dependencies';
import { readSettings } from '../standIns/settings';
import { emulateFontScale } from './fontScale';

emulateFontScale(Number(readSettings().fontScale));

createRoot(document.getElementById('root') as HTMLElement).render(
  <App dependencies={createPreviewDependencies()} />,
);
