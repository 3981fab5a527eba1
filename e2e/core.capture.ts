import { defineLongContentCaptures, defineStateCaptures } from './support/captures';

defineStateCaptures('official', ['/', '/updates']);
defineLongContentCaptures('official', ['/', '/updates', '/profile']);
