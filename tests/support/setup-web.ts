export { buildWeb as default } from '../../scripts/lib/build-web';
