import { OFFLINE_ENVIRONMENT } from '../../dev/stack/loopback';

// Child processes inherit these. Vitest's NODE_ENV of "test" would change what Babel emits.
Object.assign(process.env, OFFLINE_ENVIRONMENT, { CI: '1', NODE_ENV: 'production' });
