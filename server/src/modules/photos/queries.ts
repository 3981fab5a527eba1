import type { Database } from '../../database/database.ts';
import type { NewPhoto, PhotoRecordType } from './schemas.ts';

export function toPhotoUrl(photoId: string): string {
  return `/uploads/${photoId}`;
}

export function listPhotoUrls(database: Database, recordId: string): string[] {
  const rows = database.listRows<{ id: string }>('SELECT id FROM photos WHERE record_id = @recordId ORDER BY rowid', {
    recordId,
  });
  return rows.map((row) => toPhotoUrl(row.id));
}

export function findPhoto(
  database: Database,
  id: string,
): { recordType: PhotoRecordType; recordId: string } | undefined {
  return database.findRow('SELECT record_type AS recordType, record_id AS recordId FROM photos WHERE id = @id', { id });
}

export function insertPhoto(database: Database, photo: NewPhoto & { uploadedBy: string; createdAt: string }): void {
  database.run(
    `INSERT INTO photos (id, record_type, record_id, uploaded_by, created_at)
     VALUES (@clientId, @recordType, @recordId, @uploadedBy, @createdAt)`,
    photo,
  );
}
