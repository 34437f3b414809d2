import './preview.css';

import { registerRootComponent } from 'expo';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { App } from '../app/App';
import { adapters } from './environment';
import { DevTools } from './tools/DevTools';

const MIN_TOOLS_WINDOW_WIDTH = 900;

function Preview(): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_TOOLS_WINDOW_WIDTH;
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <div className={isWide ? 'preview wide' : 'preview'}>
      <main className="phone">
        <App key={launchCount} adapters={adapters} />
      </main>
      {isWide && <DevTools restartApp={() => setLaunchCount((count) => count + 1)} />}
    </div>
  );
}

registerRootComponent(Preview);
