import type { Href } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';
import type { Appearance } from '@/components/display/StatusChip';
import type { DateFormatter } from '@/i18n/dateFormatter';
import type { ApiError } from '@/services/api/errors';
import type { PhotoRecordType } from '@/services/api/generated';
import type { AppThunk } from '@/store/createStore';
import type { RequestResult } from '@/store/requests';

/** `failed` has used its automatic retries. `refused` got a 4xx and is never sent again unchanged. */
export type StoredStatus = 'queued' | 'retrying' | 'failed' | 'refused';

/** One request. This shape, each kind's name and each payload are stored on phones: change them only with a migration. */
export interface OutboxItem<Payload = unknown> {
  /** The request's `clientId`, and the id of the record that it creates. */
  id: string;
  ownerId: string;
  kind: string;
  /** The form's values, so that a refused item opens in its form again. */
  payload: Payload;
  /** The item waits while the outbox holds one with this id. */
  parentId?: string;
  /** The request's `capturedAt`. */
  createdAt: string;
  status: StoredStatus;
  attempts: number;
  /** Epoch milliseconds on the phone's clock. */
  nextAttemptAt: number;
  lastError?: ApiError;
}

export interface DisplayedItem<Payload = unknown> extends Omit<OutboxItem<Payload>, 'status'> {
  /** A `sent` item stands in for its record until a list is fetched again. */
  status: StoredStatus | 'sending' | 'sent';
}

export interface PhotoAttachment {
  recordType: PhotoRecordType;
  recordId: string;
  photoIds: string[];
}

/** How one type of queued write is sent and shown. */
export interface OutboxKind<Payload = unknown, Result = unknown> extends Appearance {
  name: string;
  /** Must build the same request each time, because the server compares a replay with the original. */
  send(item: OutboxItem<Payload>): AppThunk<Promise<RequestResult<Result>>>;
  describe(payload: Payload, context: { t: TFunction; dates: DateFormatter }): { title: string; summary: string };
  /** Returns a toast for the delivered record. */
  describeResult?(result: Result, t: TFunction): { message: string; href?: Href } & Partial<Appearance>;
  /**
   * Returns the form that edits a refused item, or undefined if no edit can cure `error`. The form receives the item's
   * id as the `edit` parameter.
   */
  getEditPath?(payload: Payload, error: ApiError | undefined): string | undefined;
  /** Names the edit button after what the refusal asks for. */
  getEditLabel?(error: ApiError, t: TFunction): string;
  /** Returns the id of the record that the item refers to, which may itself be queued. */
  getParentId?(payload: Payload): string;
  getPhotos?(payload: Payload, itemId: string): PhotoAttachment;
  /** Sent before everything else. */
  isUrgent?: boolean;
  /** The item is evidence, so it can be discarded only after a refusal. */
  isProtected?: boolean;
  /** The item records what was seen at `createdAt`, so its correction after a refusal keeps that time. */
  isObservation?: boolean;
  /** Further content for the item's card on the outbox screen. */
  Details?: ComponentType<{ item: DisplayedItem }>;
}
