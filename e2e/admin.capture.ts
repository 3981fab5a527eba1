import { defineLongContentCaptures, defineStateCaptures } from './support/captures';

defineStateCaptures('admin', [
  '/admin',
  '/admin/users',
  '/admin/users/:id',
  '/admin/offices',
  '/admin/holidays',
  '/admin/audit',
]);
defineLongContentCaptures('admin', ['/admin', '/admin/users', '/admin/vehicles', '/admin/audit']);
