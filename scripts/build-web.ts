import { buildWeb } from './lib/build-web';

await buildWeb();
