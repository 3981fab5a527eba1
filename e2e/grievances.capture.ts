import { defineLongContentCaptures, defineStateCaptures } from './support/captures';

defineStateCaptures('official', ['/grievances', '/grievances/:id']);
defineLongContentCaptures('official', ['/grievances', ['/grievances/:id', '/grievances']]);
