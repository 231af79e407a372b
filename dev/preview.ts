import { App } from '@/App';

import { startPreview } from './web/start-preview';

startPreview(App);
