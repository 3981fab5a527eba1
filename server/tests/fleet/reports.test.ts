import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startFleetOffice } from '../support/fleet.ts';
import { listNotificationTypes } from '../support/grievances.ts';
import { uploadPhoto } from '../support/photos.ts';

describe('reporting a breakdown', () => {
  it('sets the vehicle to BrokenDown, with the position and the odometer', async () => {
    const { driver } = await startFleetOffice();

    const { id, status } = await driver.reportBreakdown();

    expect(status).toBe('Reported');
    expect(await driver.getVehicle()).toMatchObject({
      status: 'BrokenDown',
      lastLat: 23.28,
      lastLng: 79.66,
      lastOdometer: 84312,
      openBreakdown: { id },
    });
  });

  it("refuses a second report with the open report's id", async () => {
    const { driver } = await startFleetOffice();
    const { id } = await driver.reportBreakdown();

    const { body } = await driver.post('/breakdowns', driver.buildReport()).expect(409);

    expect(body).toMatchObject({ code: 'BREAKDOWN_ALREADY_OPEN', parameters: { breakdownId: id } });
  });

  it('creates one of 20 simultaneous reports', async () => {
    const { driver } = await startFleetOffice();

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => driver.post('/breakdowns', driver.buildReport())),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
  });

  it('answers a replay with the original report', async () => {
    const { driver } = await startFleetOffice();
    const report = driver.buildReport();
    await driver.post('/breakdowns', report).expect(201);

    const { body } = await driver.post('/breakdowns', report).expect(200);

    expect(body.id).toBe(report.clientId);
  });

  it('accepts location text in place of coordinates', async () => {
    const { driver } = await startFleetOffice();

    const report = await driver.reportBreakdown({ lat: undefined, lng: undefined, locationText: 'Patan bypass' });

    expect(report).toMatchObject({ lat: null, lng: null, locationText: 'Patan bypass' });
  });

  it.each([
    [{ lat: undefined, lng: undefined }, 'locationText'],
    [{ lng: undefined, locationText: '  ' }, 'locationText'],
    [{ lat: 91 }, 'lat'],
    [{ odometer: -1 }, 'odometer'],
    [{ odometer: 1.5 }, 'odometer'],
    [{ issueType: 'fuel' }, 'issueType'],
    [{ description: ' ' }, 'description'],
  ])('refuses %j at %s', async (fields, field) => {
    const { driver } = await startFleetOffice();

    const { body } = await driver.post('/breakdowns', driver.buildReport(fields)).expect(422);

    expect(body.errors[0].field).toBe(field);
  });

  it('accepts an odometer reading below the last one', async () => {
    const { driver } = await startFleetOffice();
    await driver.post(`/breakdowns/${(await driver.reportBreakdown()).id}/withdraw`).expect(200);

    expect((await driver.reportBreakdown({ odometer: 100 })).odometer).toBe(100);
  });

  it('keeps the capture time of a queued report', async () => {
    const { driver } = await startFleetOffice();

    const report = await driver.reportBreakdown({ capturedAt: '2027-01-10T01:00:00.000Z' });

    expect(report.createdAt).toBe('2027-01-10T01:00:00.000Z');
  });

  it('keeps a position that is newer than a queued report', async () => {
    const { driver } = await startFleetOffice();
    await driver.post(`/vehicles/${driver.vehicleId}/position`, { lat: 23.5, lng: 80 }).expect(200);

    await driver.reportBreakdown({ capturedAt: '2027-01-10T01:00:00.000Z' });

    expect((await driver.getVehicle()).lastLat).toBe(23.5);
  });

  it("is forbidden to anyone but the vehicle's driver", async () => {
    const { driver, otherDriver, official } = await startFleetOffice();

    await otherDriver.post('/breakdowns', driver.buildReport()).expect(403);
    await official.post('/breakdowns', driver.buildReport()).expect(403);
  });

  it("notifies only the office's officials", async () => {
    const { driver, official, otherOfficial, statewideOfficial } = await startFleetOffice();

    await driver.reportBreakdown();

    const types = await Promise.all([official, otherOfficial, statewideOfficial].map(listNotificationTypes));
    expect(types).toEqual([['breakdownReported'], [], []]);
  });

  it('notifies the statewide officials when the office has no official', async () => {
    const { server, addDriver, statewideOfficial } = await startFleetOffice();

    await addDriver('MP 34 A 1', server.addOffice('Damoh')).reportBreakdown();

    expect(await listNotificationTypes(statewideOfficial)).toEqual(['breakdownReported']);
  });

  it('takes photos from the driver only', async () => {
    const { driver, official } = await startFleetOffice();
    const { id } = await driver.reportBreakdown();
    const target = { recordType: 'breakdown', recordId: id };

    expect((await uploadPhoto(official, target)).status).toBe(403);
    const { body: photo } = await uploadPhoto(driver, target);

    expect((await official.get(`/breakdowns/${id}`)).body.photoUrls).toEqual([photo.url]);
  });
});

describe('messages', () => {
  it('stores a replayed message once and notifies the other side', async () => {
    const { driver, official } = await startFleetOffice();
    const { id } = await driver.reportBreakdown();
    const message = { clientId: randomUUID(), text: 'Stay with the vehicle' };

    await official.post(`/breakdowns/${id}/messages`, message).expect(201);
    await official.post(`/breakdowns/${id}/messages`, message).expect(200);

    expect((await driver.get(`/breakdowns/${id}`)).body.messages).toMatchObject([{ text: 'Stay with the vehicle' }]);
    expect(await listNotificationTypes(driver)).toEqual(['breakdownMessage']);
  });

  it('refuses an empty message', async () => {
    const { driver } = await startFleetOffice();
    const { id } = await driver.reportBreakdown();

    await driver.post(`/breakdowns/${id}/messages`, { clientId: randomUUID(), text: ' ' }).expect(422);
  });

  it('lets the next driver of the vehicle write on its open report', async () => {
    const { driver, otherDriver, admin } = await startFleetOffice();
    const { id } = await driver.reportBreakdown();
    const message = { clientId: randomUUID(), text: 'I am with the vehicle now' };
    await otherDriver.post(`/breakdowns/${id}/messages`, message).expect(403);

    await admin.patch(`/admin/users/${driver.id}`, { vehicleId: null }).expect(200);
    await admin.patch(`/admin/users/${otherDriver.id}`, { vehicleId: driver.vehicleId }).expect(200);

    await otherDriver.post(`/breakdowns/${id}/messages`, message).expect(201);
  });
});
