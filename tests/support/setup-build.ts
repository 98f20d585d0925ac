export { buildAll as default } from '../../scripts/lib/build';
