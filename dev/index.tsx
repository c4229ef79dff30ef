// Must be first: it enables Fast Refresh in the browser.
import '@expo/metro-runtime';

import { registerApp } from '@/register-app';

import { createDevEnvironment } from './dev-services';
import { DevPanel } from './panel/dev-panel';

const environment = createDevEnvironment();

registerApp(environment.services, <DevPanel environment={environment} />);
