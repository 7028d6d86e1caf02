import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { reportPosition } from './features/visits/tracking.ts';
import { ServicesContext } from './services/services-context.ts';
import type { Services } from './services/services.ts';
import { ColorSchemeProvider } from './ui/color-scheme-provider.tsx';

const routes = require.context('./app', true, /\.tsx$/);

/** Starts the app with the services of an entry point. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  services.location.setPositionHandler((position) => reportPosition(services, position));
  registerRootComponent(function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ColorSchemeProvider>
          <ExpoRoot context={routes} />
        </ColorSchemeProvider>
      </ServicesContext>
    );
  });
}
