import { packagePath } from '../paths';

export const MIGRATIONS = { migrationsFolder: packagePath('server', 'db', 'migrations') };
