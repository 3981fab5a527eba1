import { defineLongContentCaptures, defineStateCaptures } from './support/captures';

defineStateCaptures('statewideOfficial', ['/dashboard', '/dashboard/offices']);
defineLongContentCaptures('statewideOfficial', ['/dashboard', '/dashboard/offices']);
