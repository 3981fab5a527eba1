import type { Href } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';
import type { Appearance } from '@/components/display/StatusChip';
import type { DateFormatter } from '@/i18n/dateFormatter';
import type { ApiTag } from '@/services/api/endpoints';
import type {
  HomeSummary,
  LiveEvent,
  Notification,
  NotificationModule,
  NotificationType,
  Permission,
  Profile,
} from '@/services/api/generated';
import type { AppThunk } from '@/store/createStore';
import type { OutboxKind } from '../outbox/types';

export interface TextContext {
  t: TFunction;
  dates: DateFormatter;
}

export interface HomeContext extends TextContext {
  profile: Profile;
  /** Undefined until the first response. */
  summary: HomeSummary | undefined;
}

/** A tile or a row that opens a screen. */
export interface Destination extends Appearance {
  title: string;
  subtitle: string;
  href: Href;
}

export interface HomeTile extends Destination {
  /** The module whose unread notifications the tile counts. */
  notificationModule?: NotificationModule;
}

export interface AttentionItem extends Destination {
  /** Sorts the item before all others. */
  isEmergency?: boolean;
}

/** What a module contributes to the shared screens and services. bootstrap/modules.ts lists them all. */
export interface AppModule {
  /** Route prefix to the permissions of which a user needs one. The longest matching prefix applies. */
  routePermissions: Record<string, Permission[]>;
  /** A tile is shown only to users who may open its route. */
  getHomeTiles(context: HomeContext): HomeTile[];
  getAttentionItems?(context: HomeContext): AttentionItem[];
  /** Forms that Home links to directly, for users who may open them. */
  getShortcuts?(context: HomeContext): Destination[];
  notifications?: Partial<Record<NotificationType, (notification: Notification, context: TextContext) => Destination>>;
  outboxKinds?: OutboxKind[];
  /** The cache tags that each live event invalidates. */
  liveEventTags?: Partial<Record<LiveEvent['type'], ApiTag[]>>;
  /** Runs at sign-in and on each new connection. Use `prefetchReferenceData`. */
  prefetchData?(profile: Profile): AppThunk<unknown>;
  /** Mounted for as long as a user is signed in. */
  Background?: ComponentType;
}
