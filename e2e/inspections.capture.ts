import { defineLongContentCaptures, defineStateCaptures } from './support/captures';

defineStateCaptures('official', ['/inspections', '/inspections/:id']);
defineLongContentCaptures('official', ['/inspections']);
