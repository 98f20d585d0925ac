import { afterEach } from 'vitest';
import { cleanUp } from './cleanup';

afterEach(cleanUp);
