import { defineLongContentCaptures, defineStateCaptures } from './support/captures';

defineStateCaptures('official', ['/leave', '/leave/holidays', '/leave/approvals', '/leave/requests/:id']);
defineLongContentCaptures('official', ['/leave', '/leave/approvals']);
