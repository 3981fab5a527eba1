import { createAction } from '@reduxjs/toolkit';
import type { LiveEvent } from '@/services/api/generated';

export const sessionEnded = createAction<{ hasExpired: boolean }>('session/ended');

export const liveEventReceived = createAction<LiveEvent>('live/eventReceived');
