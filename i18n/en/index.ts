export * from './auth';
export * from './common';
export * from './errors';
export * from './grievances';
export * from './home';
export * from './notifications';
export * from './outbox';
export * from './profile';
