import { describe, expect, it } from 'vitest';
import { recordFindings, scheduleInspection, startInspectionOffice } from '../support/inspections.ts';

const ROUTE = '/admin/checklist-templates/quarry';

describe('checklist templates', () => {
  it('gives a new installation a bilingual template for each site type', async () => {
    const { inspector } = await startInspectionOffice();

    const { items: templates } = (await inspector.get('/checklist-templates')).body;

    expect(templates.map(({ id }) => id)).toEqual(['mine', 'quarry', 'crusher', 'stockyard', 'riverbed', 'other']);
    expect(templates.flatMap(({ items }) => items).filter(({ hindiItem }) => !hindiItem)).toEqual([]);
  });

  it('replaces the items, and leaves the copy in a Completed inspection', async () => {
    const { server, inspector } = await startInspectionOffice();
    const admin = server.addUser(['admin']);
    const checklist = (await admin.get(ROUTE)).body.items.map((item) => ({ ...item, result: 'pass' }));
    const { id } = await recordFindings(inspector, (await scheduleInspection(inspector)).id, { checklist });

    await admin.patch(ROUTE, { items: [{ item: 'Fence intact' }] }).expect(200);

    expect((await admin.get('/admin/checklist-templates')).body.items[1].items).toEqual([{ item: 'Fence intact' }]);
    expect((await inspector.get(`/inspections/${id}`)).body.checklist).toEqual(checklist);
  });

  it.each([
    [[], 'items'],
    [[{ item: ' ' }], 'items.0.item'],
    [[{ item: 'Fence intact' }, { item: 'fence  intact' }], 'items.1.item'],
  ])('refuses the items %j', async (items, field) => {
    const { server } = await startInspectionOffice();

    const response = await server.addUser(['admin']).patch(ROUTE, { items });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field }] });
  });

  it('refuses users without the role', async () => {
    const { server, inspector } = await startInspectionOffice();

    const responses = await Promise.all([
      inspector.get('/admin/checklist-templates'),
      inspector.get(ROUTE),
      inspector.patch(ROUTE, { items: [{ item: 'Fence intact' }] }),
      server.addUser(['employee']).get('/checklist-templates'),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
  });
});
