import { defineLongContentCaptures, defineStateCaptures } from './support/captures';

defineStateCaptures('statewideOfficial', ['/fleet', '/breakdowns', '/breakdowns/:id']);
defineLongContentCaptures('statewideOfficial', ['/fleet', '/breakdowns']);
