import { createRoot } from 'react-dom/client';

import { Page } from './components/Page';
import { createMatchStore } from './matchStore';

// Chat apps can include the punctuation that follows a link, as in "/m/aB3dE5gH7j)."
const slug = /^\/m\/([A-Za-z0-9]*)/.exec(location.pathname)?.[1] ?? '';
const matchStore = createMatchStore(slug);

function loadMatchIfVisible() {
  if (document.visibilityState === 'visible') void matchStore.loadMatch();
}

void matchStore.loadMatch();
window.addEventListener('online', loadMatchIfVisible);
document.addEventListener('visibilitychange', loadMatchIfVisible);

createRoot(document.getElementById('root')!).render(<Page matchStore={matchStore} />);
