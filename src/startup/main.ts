import { launch } from './app';
import { addSampleRoute, demoParts } from './demo';
import { realParts } from './realParts';

// This runs as the bundle loads, also when the system starts the app only to hand it locations.
if (process.env.EXPO_PUBLIC_DEMO === '1') launch(demoParts(realParts()), addSampleRoute);
else launch(realParts());
