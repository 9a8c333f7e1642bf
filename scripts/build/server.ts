import { build } from 'rolldown';
import { outputFolder } from './output-folder';
import { serverBundle } from './server-bundle';

await build(serverBundle(outputFolder()));
