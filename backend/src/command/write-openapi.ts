import { writeFileSync } from 'node:fs';
import { describeApi } from '../router/describe-api';

const file = new URL('../../../docs/openapi.json', import.meta.url);
writeFileSync(file, `${JSON.stringify(describeApi(), null, 1)}\n`);
